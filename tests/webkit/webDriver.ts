import ky from "ky";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";
import type { Point } from "../browser/support/fingers";

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** Starts WebKitGTK's own browser and drives it over plain WebDriver, which there has a mouse but no touch. */
export async function startWebKit() {
  const placeholder = createServer();
  const port = await listenOnLoopback(placeholder);
  await once(placeholder.close(), "close");
  const driver = spawn("WebKitWebDriver", [`--port=${port}`], {
    stdio: "ignore",
  });
  await once(driver, "spawn");
  process.on("exit", () => driver.kill());

  const root = `http://127.0.0.1:${port}`;
  await ky(`${root}/status`, { retry: 5 });

  async function post<Value>(url: string, json: object) {
    const reply = ky.post(url, { json, timeout: 60_000 });
    return (await reply.json<{ value: Value }>()).value;
  }

  const { sessionId, capabilities } = await post<{
    sessionId: string;
    capabilities: { browserVersion: string };
  }>(`${root}/session`, { capabilities: {} });
  const session = `${root}/session/${sessionId}`;

  const glideTo = ({ x, y }: Point) => ({
    type: "pointerMove",
    x: Math.round(x),
    y: Math.round(y),
  });

  return {
    version: capabilities.browserVersion,
    open: (url: string) => post(`${session}/url`, { url }),
    run: <Value>(script: string, ...args: unknown[]) =>
      post<Value>(`${session}/execute/sync`, { script, args }),
    /** Rests before letting go, so that the map does not coast. */
    drag(from: Point, by: Point) {
      const steps = [0.25, 0.5, 0.75, 1].flatMap((share) => [
        glideTo({ x: from.x + by.x * share, y: from.y + by.y * share }),
        { type: "pause", duration: 150 },
      ]);
      const actions = [
        glideTo(from),
        { type: "pointerDown", button: 0 },
        ...steps,
        { type: "pointerUp", button: 0 },
      ];
      return post(`${session}/actions`, {
        actions: [{ type: "pointer", id: "mouse", actions }],
      });
    },
    async quit() {
      await ky.delete(session);
      driver.kill();
    },
  };
}
