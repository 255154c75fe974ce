import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object } from "yup";
import { nameRule } from "../../utils/fields/rules";
import { FormField } from "../form/FormField";
import { Dialog } from "../ui/Dialog";

const resolver = yupResolver(object({ name: nameRule }));

type NameDialogProps = {
  title: string;
  name: string;
  onSubmit: (name: string) => Promise<unknown>;
  onCancel: () => void;
};

export function NameDialog({
  title,
  name,
  onSubmit,
  onCancel,
}: NameDialogProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver,
    mode: "onChange",
    defaultValues: { name },
  });
  const submit = () => void handleSubmit((values) => onSubmit(values.name))();
  return (
    <Dialog
      title={title}
      // A stray tap outside must not throw away a typed name.
      {...(!formState.isDirty && { onDismiss: onCancel })}
      actions={[
        { label: "Cancel", onPress: onCancel },
        {
          label: "Save",
          emphasis: "main",
          disabled: formState.isSubmitting,
          onPress: submit,
        },
      ]}
    >
      <FormField
        control={control}
        name="name"
        label="Project name"
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
