import { ShotTextInput, type ShotTextInputProps } from "@/components/shot-fields/shot-text-input";
import { cn } from "@/utils/cn";
import { getSubmitProps } from "@/utils/get-submit-props";

type EntryInputProps = ShotTextInputProps & { isInvalid?: boolean; onSubmit: () => void };

/** An outlined input of the entry row, on which Enter submits and the keyboard stays up. */
export function EntryInput({ isInvalid, onSubmit, className, ...props }: EntryInputProps) {
  return (
    <ShotTextInput
      enterKeyHint="next"
      className={cn(
        "bg-background rounded-[10px] border px-3",
        isInvalid ? "border-destructive" : "border-input focus:border-primary",
        className,
      )}
      {...getSubmitProps(onSubmit)}
      {...props}
    />
  );
}
