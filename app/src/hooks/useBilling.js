import { useQuery } from "@tanstack/react-query";
import { postPurchase } from "../api/team";
import { showToast } from "../components/ui/toasts";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

// BillingGateway, the optional `billing` gateway:
//   getPlan()                       { products: [{ productId, price, period }], manageUrl, termsUrl, privacyUrl }
//   purchase({ productId, orgId })  { purchaseToken }, or null if the user cancels
//   restore({ orgId })              [{ purchaseToken }] of the store account, newest first

const UNCONFIRMED_MESSAGE =
  "The purchase couldn't be confirmed yet. If you were charged, tap Restore purchases in a moment.";
const MESSAGES_BY_CODE = {
  purchase_refused: "The store didn't confirm this purchase for this organisation.",
  unavailable: UNCONFIRMED_MESSAGE,
  offline: UNCONFIRMED_MESSAGE,
  timeout: UNCONFIRMED_MESSAGE,
};

/** Requires the billing gateway. `offer` is the query of getPlan. */
export function useBilling() {
  const { billing } = useGateways();
  const workspace = useWorkspace();
  const { orgId } = workspace;
  const offer = useQuery({ queryKey: ["billing", "offer"], queryFn: () => billing.getPlan() });

  async function recordPurchase({ purchaseToken }) {
    await workspace.requestRecords("organisation", (client) => postPurchase(client, purchaseToken));
    // Sends the work that the lapsed plan held back.
    workspace.engine.retry();
    showToast("Your plan is active");
  }

  /** Returns false if the server refuses every purchase, such as those of other organisations. */
  async function recordFirstAccepted(purchases) {
    for (const purchase of purchases) {
      try {
        await recordPurchase(purchase);
        return true;
      } catch (error) {
        if (error.code !== "purchase_refused") throw error;
      }
    }
    return false;
  }

  const [purchaseProduct, isPurchasing] = useAction(async (productId) => {
    const purchase = await billing.purchase({ productId, orgId });
    if (purchase) await recordPurchase(purchase);
  }, MESSAGES_BY_CODE);
  const [restorePurchases, isRestoring] = useAction(async () => {
    if (!(await recordFirstAccepted(await billing.restore({ orgId }))))
      showToast("No active subscription was found for this organisation.");
  }, MESSAGES_BY_CODE);

  return { offer, purchaseProduct, isPurchasing, restorePurchases, isRestoring };
}
