import type { Language } from "./language";
import { czech } from "./languages/czech";
import { danish } from "./languages/danish";
import { dutch } from "./languages/dutch";
import { english } from "./languages/english";
import { finnish } from "./languages/finnish";
import { french } from "./languages/french";
import { german } from "./languages/german";
import { icelandic } from "./languages/icelandic";
import { italian } from "./languages/italian";
import { japanese } from "./languages/japanese";
import { norwegian } from "./languages/norwegian";
import { polish } from "./languages/polish";
import { portuguese } from "./languages/portuguese";
import { spanish } from "./languages/spanish";
import { swedish } from "./languages/swedish";

export const LANGUAGES: Language[] = [
  english,
  german,
  french,
  spanish,
  portuguese,
  italian,
  dutch,
  swedish,
  danish,
  norwegian,
  finnish,
  icelandic,
  czech,
  polish,
  japanese,
];
