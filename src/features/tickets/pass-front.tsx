import { fromBase64 } from "@exodus/bytes/base64.js";
import { imageDimensionsFromData } from "image-dimensions";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { memo, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { passColours, passFacts } from "../../domain/tickets/pass-look";
import type { PassField, WalletPass } from "../../domain/tickets/wallet-pass";
import { Banner } from "../../ui/banner";
import { CATEGORY_GLYPHS } from "../../ui/event-icon";
import { Column, Inline } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { FittedText, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { FactGrid, FactText } from "./fact-grid";

const { flight, train, bus, ferry } = CATEGORY_GLYPHS;
const TRANSIT_GLYPHS = { air: flight, train, bus, boat: ferry, generic: ArrowRight };
const LONGEST_PLACE_CODE = 5;
const IMAGE_HEIGHTS = { logo: 40, thumbnail: 80, strip: 132 };

const PassImage = memo(function PassImage({
  pass,
  name,
}: {
  pass: WalletPass;
  name: keyof WalletPass["images"];
}) {
  const png = pass.images[name];
  const size = png && imageDimensionsFromData(fromBase64(png));
  if (!size) return null;
  const height = IMAGE_HEIGHTS[name];
  return (
    <Image
      source={{ uri: `data:image/png;base64,${png}` }}
      aria-label={name === "logo" ? pass.organization : undefined}
      resizeMode="contain"
      style={[styles.image, { height, width: (height * size.width) / Math.max(size.height, 1) }]}
    />
  );
});

/** A Wallet pass in its issuer's colours. `children` is its code. */
export function PassFront({
  pass,
  zone,
  children,
}: {
  pass: WalletPass;
  zone: string;
  children?: ReactNode;
}) {
  const format = useFormat();
  const colours = passColours(pass);
  const ink = { color: colours.foreground };
  const factsOf = (fields: PassField[]) => passFacts(fields, format, zone);
  const primary = factsOf(pass.fields.primary);
  const [origin, destination] = primary;
  const Transit = pass.transit && primary.length === 2 && TRANSIT_GLYPHS[pass.transit];
  const variant = primary.every(({ value }) => value.length <= LONGEST_PLACE_CODE) ? "display" : "title";
  return (
    <View style={{ flexGrow: 1, backgroundColor: colours.background }}>
      <FittedText>
        <Inline gap="md" style={styles.header}>
          <PassImage pass={pass} name="logo" />
          <Text variant="heading" numberOfLines={2} style={[styles.issuer, ink]}>
            {pass.logoText ?? (pass.images.logo ? "" : pass.organization)}
          </Text>
          <FactGrid facts={factsOf(pass.fields.header)} colours={colours} variant="heading" align="right" />
        </Inline>
      </FittedText>
      {children}
      <Column gap="md" style={styles.body}>
        {children && pass.altText ? (
          <Text variant="small" align="center" style={ink}>
            {pass.altText}
          </Text>
        ) : null}
        {pass.voided && <Banner tone="danger" title="Its issuer has marked this pass as void" />}
        {Transit && origin && destination ? (
          <Inline gap="md" spread>
            <FactText {...origin} colours={colours} variant={variant} />
            <View aria-hidden>
              <Transit color={colours.label} />
            </View>
            <FactText {...destination} colours={colours} variant={variant} align="right" />
          </Inline>
        ) : (
          <Inline gap="md" spread>
            <FactGrid facts={primary} colours={colours} variant={variant} />
            <PassImage pass={pass} name="thumbnail" />
          </Inline>
        )}
        <FactGrid
          facts={factsOf([...pass.fields.secondary, ...pass.fields.auxiliary])}
          colours={colours}
          variant="title"
        />
        <PassImage pass={pass} name="strip" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.sm },
  issuer: { flexGrow: 1 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
  image: { flexShrink: 1, alignSelf: "center", maxWidth: "100%" },
});
