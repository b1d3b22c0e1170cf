import { useNavigation } from "@react-navigation/native";
import { isContractor } from "@stringline/domain/permissions";
import { MAX_LICENCES } from "@stringline/domain/schemas/team";
import { useGateways } from "../../context/GatewayContext";
import { formatCalendarDate, getCalendarDate } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import DetailGrid from "../ui/DetailGrid";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import { formatDisciplines } from "./memberText";

function LicenceRow({ licence: { state, type, number, expiry }, onPress }) {
  const { clock } = useGateways();
  const isExpired = Boolean(expiry) && expiry < getCalendarDate(clock.now());
  return (
    <ListRow
      icon="ribbon-outline"
      tone={isExpired ? "red" : "blue"}
      title={type}
      subtitle={`${state} · ${number}`}
      onPress={onPress}
    >
      {expiry ? (
        <AppText variant="label" colour={isExpired ? "red" : "secondaryText"}>
          {`${isExpired ? "Expired" : "Expires"} ${formatCalendarDate(expiry)}`}
        </AppText>
      ) : null}
    </ListRow>
  );
}

/** A member's work details and licences. */
export default function MemberDetails({ member, isEditable }) {
  const navigation = useNavigation();
  const membershipId = member.id;
  const openLicence = (licenceIndex) =>
    navigation.navigate("LicenceForm", { membershipId, licenceIndex });
  const editAction = {
    label: "Edit",
    "aria-label": "Edit details",
    onPress: () => navigation.navigate("MemberForm", { membershipId }),
  };
  const addAction = { label: "Add", "aria-label": "Add a licence", onPress: () => openLicence() };
  const details = [
    { label: "Trade", value: member.trade ?? "Not set" },
    { label: "Company", value: member.company ?? "Not set" },
    {
      label: "Disciplines",
      value: !isContractor(member) && (formatDisciplines(member.disciplines) || "Not set"),
      isWide: true,
    },
  ];

  return (
    <>
      <SectionHeader title="Details" action={isEditable && editAction} />
      <Card>
        <DetailGrid details={details} />
      </Card>
      <SectionHeader
        title="Licences"
        action={isEditable && member.licences.length < MAX_LICENCES && addAction}
      />
      <ListCard>
        {member.licences.map((licence, index) => (
          <LicenceRow
            key={index}
            licence={licence}
            onPress={isEditable ? () => openLicence(index) : undefined}
          />
        ))}
        {member.licences.length === 0 && (
          <ListRow
            icon="ribbon-outline"
            tone="grey"
            title="No licences yet"
            subtitle={
              isContractor(member) ? null : "Licences print beside the signature on reports."
            }
          />
        )}
      </ListCard>
    </>
  );
}
