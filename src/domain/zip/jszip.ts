// JSZip takes streams only if it finds a global Buffer as it loads, so the app always loads it through here.
import "./buffer-global";

export { default as JSZip } from "jszip";
