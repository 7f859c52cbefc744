import Plus from "lucide-react-native/icons/plus";
import type { Preset } from "../../domain/alerts/presets";
import { type Format, formatDuration } from "../../domain/format";
import { MINUTE_MS } from "../../domain/time/dates";
import { Section } from "../../ui/card";
import { Chip } from "../../ui/chips";
import { Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";

function labelOf({ name, timing: { absoluteAt, offsetMinutes } }: Preset, format: Format): string {
  if (absoluteAt) return `${name} · ${format.time(absoluteAt)}`;
  return offsetMinutes ? `${name} · ${formatDuration(offsetMinutes * MINUTE_MS)}` : name;
}

interface PresetChipsProps {
  presets: Preset[];
  /** A press adds the alert at once, and does not just fill in a form. */
  adds?: boolean;
  disabled?: boolean;
  onPick(preset: Preset): void;
}

export function PresetChips({ presets, adds, disabled, onPick }: PresetChipsProps) {
  const format = useFormat();
  if (presets.length === 0) return null;
  const chips = (
    <Inline wrap gap="sm" role="group" aria-label="Suggested alerts">
      {presets.map((preset) => (
        <Chip
          key={preset.name}
          icon={adds ? Plus : undefined}
          label={adds ? preset.name : labelOf(preset, format)}
          disabled={disabled}
          onPress={() => onPick(preset)}
        />
      ))}
    </Inline>
  );
  return adds ? chips : <Section title="Suggestions">{chips}</Section>;
}
