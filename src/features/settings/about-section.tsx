import BookOpen from "lucide-react-native/icons/book-open";
import MonitorDown from "lucide-react-native/icons/monitor-down";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Platform } from "react-native";
import { RowGroup, Section } from "../../ui/card";
import { Row } from "../../ui/row";
import { showMessage } from "../../ui/sheets/dialogs";

const INSTALL = {
  title: "Install this app",
  icon: MonitorDown,
  text: "Choose Install, or Add to Home Screen, in your browser's menu.\n\nSafari erases a site that goes unused for seven days, but not an installed app. On an iPhone the installed app starts empty, so move your trips there with a backup.",
};

const PRIVACY = {
  title: "Privacy",
  icon: ShieldCheck,
  text: "There is no account, and your trips and documents are stored only on this device.\n\nThe network is used for three things: exchange rates, links that you open, and text that you have seen and agreed to send to the AI.",
};

const CREDITS = {
  title: "Credits",
  icon: BookOpen,
  text: "Airports: OurAirports (public domain), with zones and cities from OpenTravelData (CC BY).\n\nTime zones: the IANA database, with cities from GeoNames (CC BY).\n\nPDFs: pdf.js. Barcodes: zxing-cpp and bwip-js. Icons: Lucide.",
};

const TOPICS = Platform.OS === "web" ? [INSTALL, PRIVACY, CREDITS] : [PRIVACY, CREDITS];

export function AboutSection() {
  return (
    <Section title="About">
      <RowGroup>
        {TOPICS.map(({ title, icon, text }) => (
          <Row key={title} icon={icon} title={title} onPress={() => showMessage(title, text)} />
        ))}
      </RowGroup>
    </Section>
  );
}
