import { useState } from "react";
import { Text } from "react-native-paper";
import { useElevationFiles } from "../../hooks/elevation/useElevationFiles";
import {
  useAddElevationFiles,
  useRunningImport,
  useRemoveElevationFile,
} from "../../hooks/elevation/useElevationImport";
import type { ElevationFile } from "../../types/elevation";
import { fileSize, hgtName } from "../../utils/elevation/hgt";
import { formatBytes } from "../../utils/files/bytes";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { ProgressRow } from "../ui/ProgressRow";

const SPACING = { 1201: "3 arc-seconds", 3601: "1 arc-second" };

export function ElevationFiles() {
  const files = useElevationFiles();
  return (
    <>
      <Text variant="bodyMedium">
        Terrain and ground heights come from SRTM .hgt files, zipped or not.
        They serve every project, with no signal.
      </Text>
      <AddOrProgress />
      {files?.map((file) => (
        <FileRow key={file.name} file={file} />
      ))}
    </>
  );
}

function AddOrProgress() {
  const running = useRunningImport();
  const add = useAddElevationFiles();
  return running ? (
    <ProgressRow {...running} verb="Adding" subject="elevation" />
  ) : (
    <ActionButton label="Add elevation file" emphasis="tonal" onPress={add} />
  );
}

function FileRow({ file }: { file: ElevationFile }) {
  const remove = useRemoveElevationFile();
  const isImporting = useRunningImport((running) => running !== null);
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const name = hgtName(file);
  return (
    <>
      <ListRow
        label={name}
        note={`${formatBytes(fileSize(file.samples))} · ${SPACING[file.samples]}`}
        right={() => <Icon name="delete-outline" />}
        aria-label={`Remove ${name}`}
        disabled={isImporting}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Remove ${name}?`}
          text="Sites in its square lose their terrain and ground heights until you add it again."
          onDismiss={close}
          actions={[
            { label: "Cancel", onPress: close },
            {
              label: "Remove",
              emphasis: "danger",
              onPress() {
                close();
                remove(file);
              },
            },
          ]}
        />
      )}
    </>
  );
}
