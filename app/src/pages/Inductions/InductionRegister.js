import { formatCount } from "@stringline/domain/labels";
import { useMemo, useState } from "react";
import AttendeeCard from "../../components/Induction/AttendeeCard";
import Footer from "../../components/Screen/Footer";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import { useInductions, useRegisterExport } from "../../hooks/useInductions";
import { useIsReadOnly } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import { listEntries } from "../../utils/Inductions/attendees";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

/** Everyone inducted at one site. */
export default function InductionRegister({ navigation, route }) {
  const { siteId } = route.params;
  const site = useCachedRecord("site", siteId);
  const isReadOnly = useIsReadOnly();
  const { inductions, isLoading, error } = useInductions("siteId", siteId);
  const entries = useMemo(() => listEntries(inductions), [inductions]);
  const [exportRegister, isExporting] = useRegisterExport(site);
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const hasEntries = entries.length > 0;
  const canAdd = !isReadOnly && !site.archived;
  const handleAdd = () =>
    navigation.navigate("InductionForm", { projectId: site.projectId, siteId });

  const emptyState = hasEntries ? (
    <EmptyState
      icon="search-outline"
      title="Not on this register"
      message="Nobody with that name, company or card number has been inducted at this site."
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="Nobody inducted yet"
      message="Everyone who signs an induction at this site is listed here."
    >
      {canAdd && <Button label="Hold an induction" onPress={handleAdd} />}
    </EmptyState>
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Induction register"
          subtitle={`${site.name} · ${formatCount(entries.length, "signature")}`}
        >
          {hasEntries && (
            <SearchField
              label="Name, company or card"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </StackHeader>
      }
      footer={
        hasEntries && (
          <Footer>
            <Button
              fill
              variant="secondary"
              icon="share-outline"
              label="Export as PDF"
              isLoading={isExporting}
              onPress={exportRegister}
            />
          </Footer>
        )
      }
    >
      <RecordList
        data={entries.filter(({ name, company, whiteCardNumber }) =>
          matchesSearch(name, company, whiteCardNumber),
        )}
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <AttendeeCard
            attendee={item}
            timeZone={site.timeZone}
            onPress={() => navigation.push("InductionDetail", { inductionId: item.induction.id })}
          />
        )}
      />
      {canAdd && hasEntries && <Fab label="Hold an induction" onPress={handleAdd} />}
    </Screen>
  );
}
