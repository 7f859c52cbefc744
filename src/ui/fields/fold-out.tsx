import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { Button } from "../button";

interface FoldOutProps {
  label: string;
  /** Opens it, for when a field inside is wrong. */
  reveal?: boolean;
  children: ReactNode;
}

/** Keeps an editor's rarer fields out of the way. */
export function FoldOut({ label, reveal, children }: FoldOutProps) {
  const [isOpen, setOpen] = useState(false);
  if (reveal && !isOpen) setOpen(true);
  return (
    <>
      <Button
        kind="plain"
        label={label}
        icon={isOpen ? ChevronUp : ChevronDown}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
