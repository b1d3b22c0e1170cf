import { TRIAL_DAYS } from "@stringline/domain/limits";
import { isOwner } from "@stringline/domain/teamRules";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import AppText from "../../components/ui/AppText";
import Card from "../../components/ui/Card";
import Chip from "../../components/ui/Chip";
import Notice from "../../components/ui/Notice";
import ProgressBar from "../../components/ui/ProgressBar";
import Row from "../../components/ui/Row";
import PlanOffer from "../../components/Workspace/PlanOffer";
import { useGateways } from "../../context/GatewayContext";
import { useMembership, useOrganisation, useTeam } from "../../hooks/useMembership";
import { usePlanSummary } from "../../hooks/usePlanSummary";

function PlanActions({ plan }) {
  const { billing } = useGateways();
  const membership = useMembership();
  const owner = useTeam().members.find(isOwner);
  if (!isOwner(membership)) {
    return (
      <Notice
        icon="key-outline"
        title="Only the owner can change the plan"
        message={owner && `Ask ${owner.name} (${owner.email}).`}
      />
    );
  }
  if (!billing) {
    return (
      <Notice
        title="Plans can't be bought in this version of the app"
        message="Ask the provider of your Stringline service to set up or renew your plan by invoice."
      />
    );
  }
  return <PlanOffer currentPlan={plan} />;
}

export default function Plan() {
  const organisation = useOrganisation();
  const { plan, title, status, tone, message, trialDaysLeft } = usePlanSummary();
  return (
    <Screen header={<StackHeader title="Plan" subtitle={organisation.name} />}>
      <ScrollBody>
        <Card gap="md" tone={plan === "lapsed" ? tone : undefined}>
          <Row justify="space-between" wrap>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <Chip label={status} tone={tone} />
          </Row>
          {trialDaysLeft !== undefined && (
            <ProgressBar
              label="Trial days left"
              total={TRIAL_DAYS}
              segments={[{ tone, value: trialDaysLeft }]}
            />
          )}
          <AppText variant="label" colour="secondaryText">
            {message}
          </AppText>
        </Card>
        <PlanActions plan={plan} />
      </ScrollBody>
    </Screen>
  );
}
