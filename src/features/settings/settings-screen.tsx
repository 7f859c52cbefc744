import Coins from "lucide-react-native/icons/coins";
import { changeSettings } from "../../actions/change-settings";
import { RowGroup, Section } from "../../ui/card";
import { pickCurrency } from "../../ui/fields/money-field";
import { Page } from "../../ui/page";
import { Row } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { DefaultOffsetSetting } from "../alerts/default-offset-setting";
import { BackupSettings } from "../backup/backup-settings";
import { LockSettings } from "../lock/lock-settings";
import { useApp, useLibrary } from "../shell/app-context";
import { AboutSection } from "./about-section";
import { ServerSetting } from "./server-setting";

function HomeCurrencySetting() {
  const app = useApp();
  async function choose() {
    const homeCurrency = await pickCurrency("Home currency");
    if (homeCurrency) await changeSettings(app, { homeCurrency });
  }
  return (
    <Row
      icon={Coins}
      title="Home currency"
      value={useLibrary(({ settings }) => settings.homeCurrency)}
      onPress={() => attempt(choose)}
    />
  );
}

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <Section title="Defaults">
        <RowGroup>
          <HomeCurrencySetting />
          <DefaultOffsetSetting />
        </RowGroup>
      </Section>
      <LockSettings />
      <BackupSettings />
      <ServerSetting />
      <AboutSection />
    </Page>
  );
}
