// The core's own unit tests. One can join when it needs neither Node nor Intl, which this VM lacks.
import "./phone-globals";
import "../../phone/polyfills";
import "./test-settings";
import "../../src/domain/time/zones.test";
import "../../src/domain/money/parse-amount.test";
import "../../src/domain/alerts/recompute.test";
import "../../src/domain/intake/merge-findings.test";
import "../../src/readers/boarding-pass/parse-boarding-pass.test";
import "../../src/domain/gate/turns.test";
import "../../src/domain/documents/file-type.test";
import "../../src/readers/rail/parse-rail-code.test";
import "../../src/readers/visible-text.test";
import "../../src/store/store.test";
import "../../src/actions/backup/round-trip.test";
import "./restoring";
import "../../src/store/with-snapshots.test";
import "./reading";
import { runTests } from "./runner";

void runTests();
