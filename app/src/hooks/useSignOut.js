import { formatCount } from "@stringline/domain/labels";
import { useDialogs } from "../context/DialogContext";
import { useSession } from "../context/SessionContext";
import { useAction } from "./useAction";

/** Returns a function that signs out once the user confirms, with a warning about unsent work. */
export function useSignOut() {
  const session = useSession();
  const { confirm } = useDialogs();
  const [signOut] = useAction(async () => {
    const unsentCount = session.countUnsentWork();
    const question =
      unsentCount > 0
        ? {
            title: `${formatCount(unsentCount, "change")} not sent yet`,
            message:
              "Your team can't see this work. It stays on this phone and sends when you sign in here again. Don't remove the app until then.",
            confirmLabel: "Sign out anyway",
            cancelLabel: "Stay signed in",
            isDestructive: true,
          }
        : {
            title: "Sign out?",
            message: "Everything is sent. You'll need a connection to sign in again.",
            confirmLabel: "Sign out",
          };
    if (await confirm(question)) await session.signOut();
  });
  return () => signOut();
}
