import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const BEFORE_CREATE = `
    // Android replays the first intent when it restores the app, which would import the same file again.
    val isReplay = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = if (isReplay) Intent(Intent.ACTION_MAIN) else asShare(intent)`;

const MEMBERS = `
  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(asShare(intent))
  }

  private fun asShare(received: Intent): Intent = when {
    received.action == Intent.ACTION_VIEW && received.scheme == "content" ->
      Intent(Intent.ACTION_SEND).setType("application/octet-stream").putExtra(Intent.EXTRA_STREAM, received.data)
    received.action != Intent.ACTION_SEND -> received
    received.hasExtra(Intent.EXTRA_STREAM) -> received.setType("application/octet-stream")
    else -> received.setType("text/plain")
  }`;

const INSERTIONS = [
  {
    tag: "intent-import",
    newSrc: "import android.content.Intent",
    anchor: /^import android\.os\.Bundle/,
    offset: 0,
  },
  { tag: "intent-members", newSrc: MEMBERS, anchor: /^class MainActivity/, offset: 1 },
  { tag: "intent-at-launch", newSrc: BEFORE_CREATE, anchor: /super\.onCreate\(/, offset: 0 },
];

/**
 * expo-sharing knows nothing of "Open with", drops a shared .txt file, and drops text that is not labelled
 * text/plain. So the activity turns each into a share that it understands before the library looks.
 */
export const withIncomingIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: "//" }).contents;
    }
    return mod;
  });
