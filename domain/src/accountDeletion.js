/** User-facing text that the app and the web deletion page both show. */

export const ACCOUNT_DELETION_TERMS = [
  {
    title: "What is deleted",
    text: "Your login, email address, licences and access to every organisation. This can't be undone.",
  },
  {
    title: "What stays",
    text: "Your name stays on the inspections and defects you recorded. Issued reports keep your name, licence and signature.",
  },
  {
    title: "If you own an organisation",
    text: "Hand it to a teammate first. If you are its only member it is closed and its records are deleted, unless it has issued reports, which must be kept.",
  },
  {
    title: "If you pay for a plan",
    text: "Cancel the subscription in the App Store or Google Play. Deleting your account doesn't stop the payments.",
  },
];

export function describeOwnerRefusal(organisationName) {
  return `You own ${organisationName}, which has other members. Make one of them the owner under Team, then try again.`;
}
