import type { PickerButtonProps } from "../../src/ui/surroundings";

/** The browser's own input, unseen over the icon (see index.html), since Safari opens it only on a real tap. */
export function PickerButton({ mode, label, value, onPick, children }: PickerButtonProps) {
  return (
    <span className="picker-button">
      {children}
      <input
        type={mode}
        aria-label={label}
        // The field beside it is the keyboard's way in.
        tabIndex={-1}
        value={value}
        onClick={(event) => {
          // Choosing the day on which the picker opened would report no change.
          onPick(value);
          event.currentTarget.showPicker?.();
        }}
        onChange={(event) => onPick(event.target.value)}
      />
    </span>
  );
}
