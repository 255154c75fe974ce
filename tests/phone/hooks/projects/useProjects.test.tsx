import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { phoneStore } from "../../../doubles/phoneStore";
import {
  sampleProject,
  sampleSite,
  storedEntries,
} from "../../../support/sampleSites";
import {
  useProjectList,
  useSaveProject,
} from "../../../../hooks/projects/useProjects";

test("a save moves its project to the top, and the others keep their identity", async () => {
  phoneStore.seed(
    ["a", "b", "c"].flatMap((id) =>
      storedEntries(sampleProject({ id, name: id })),
    ),
  );
  const forever = { gcTime: Infinity };
  const client = new QueryClient({
    defaultOptions: { queries: forever, mutations: forever },
  });
  const { result } = await renderHook(
    () => ({
      list: useProjectList().data?.projects ?? [],
      save: useSaveProject("a"),
    }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current.list).toHaveLength(3));
  const [c, b] = result.current.list;

  await act(() => result.current.save.mutateAsync(sampleSite()));
  await waitFor(() => expect(result.current.list[0]?.name).toBe("Ridge Road"));
  expect(result.current.list).toHaveLength(3);
  expect(result.current.list[1]).toBe(c);
  expect(result.current.list[2]).toBe(b);
});
