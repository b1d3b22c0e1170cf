import { PLAN_BY_PRODUCT_ID, PLAN_LABELS } from "@stringline/domain/plan";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useAction } from "../../hooks/useAction";
import { useBilling } from "../../hooks/useBilling";
import { colours, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import TextButton from "../ui/TextButton";

const AUDIENCES_BY_PLAN = {
  starter: "For sole traders and small crews",
  professional: "For multi-discipline teams",
  enterprise: "For large firms and councils",
};

function ProductCard({ product: { plan, price, period }, isSelected, isCurrent, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? "blue" : undefined}
      isTinted={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          size={22}
          colour={isSelected ? "primary" : "inputBorder"}
        />
        <Column fill>
          <AppText variant="heading">{PLAN_LABELS[plan]}</AppText>
          <AppText variant="label" colour={isCurrent ? "green" : "secondaryText"}>
            {isCurrent ? "Your current plan" : AUDIENCES_BY_PLAN[plan]}
          </AppText>
        </Column>
        <Column align="flex-end">
          <AppText variant="heading">{price}</AppText>
          <AppText variant="caption" colour="secondaryText">{`a ${period}`}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** The store's products, with the terms and links that the stores require beside them. */
export default function PlanOffer({ currentPlan }) {
  const { browser } = useGateways();
  const { offer, purchaseProduct, isPurchasing, restorePurchases, isRestoring } = useBilling();
  const [openUrl] = useAction((url) => browser.openUrl(url));
  const [selectedPlan, setSelectedPlan] = useState(currentPlan);
  if (offer.isPending)
    return <ActivityIndicator aria-label="Loading plans" color={colours.primary} />;
  if (!offer.data)
    return (
      <Notice
        tone="red"
        message="The store can't be reached. Check your connection."
        action={{ label: "Try again", onPress: () => offer.refetch() }}
      />
    );

  const { manageUrl, termsUrl, privacyUrl } = offer.data;
  const products = offer.data.products
    .map((product) => ({ ...product, plan: PLAN_BY_PRODUCT_ID.get(product.productId) }))
    .filter(({ plan }) => plan);
  const selected = products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  if (!selected) return <Notice message="The store has no plans on offer in your region." />;
  const isCurrentSelected = selected.plan === currentPlan;

  return (
    <>
      <SectionHeader title="Choose a plan" detail="All features included" />
      <Column role="radiogroup" aria-label="Plans" gap="sm">
        {products.map((product) => (
          <ProductCard
            key={product.productId}
            product={product}
            isSelected={product === selected}
            isCurrent={product.plan === currentPlan}
            onPress={() => setSelectedPlan(product.plan)}
          />
        ))}
      </Column>
      {isCurrentSelected ? (
        <Button
          label="Manage subscription"
          variant="secondary"
          onPress={() => openUrl(manageUrl)}
        />
      ) : (
        <Button
          label={`Subscribe for ${selected.price} a ${selected.period}`}
          isLoading={isPurchasing}
          onPress={() => purchaseProduct(selected.productId)}
        />
      )}
      <AppText variant="caption" colour="secondaryText" align="center">
        {`Charged to your store account now, and renews each ${selected.period} until you cancel at least 24 hours before renewal. Viewing and exporting never need a plan.`}
      </AppText>
      <Row wrap gap={null} justify="center" style={styles.links}>
        <TextButton
          label={isRestoring ? "Restoring…" : "Restore purchases"}
          disabled={isRestoring}
          onPress={() => restorePurchases()}
        />
        <TextButton label="Terms" onPress={() => openUrl(termsUrl)} />
        <TextButton label="Privacy" onPress={() => openUrl(privacyUrl)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl, marginTop: -spacing.sm },
});
