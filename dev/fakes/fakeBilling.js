const PRODUCTS = [
  { productId: "stringline.starter.monthly", price: "$39.00", period: "month" },
  { productId: "stringline.professional.monthly", price: "$129.00", period: "month" },
  { productId: "stringline.enterprise.monthly", price: "$349.00", period: "month" },
];

/** A BillingGateway over the dev server's fake store. hooks/useBilling.js describes the interface. */
export function createFakeBilling(apiUrl) {
  const storeUrl = `${apiUrl}/dev/store`;
  return {
    getPlan: async () => ({
      products: PRODUCTS,
      manageUrl: `${storeUrl}/pages/subscriptions`,
      termsUrl: `${storeUrl}/pages/terms`,
      privacyUrl: `${storeUrl}/pages/privacy`,
    }),
    async purchase({ productId, orgId }) {
      const response = await fetch(`${storeUrl}/purchases`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ productId, orgId }),
      });
      return response.json();
    },
    restore: async ({ orgId }) => (await fetch(`${storeUrl}/purchases?orgId=${orgId}`)).json(),
  };
}
