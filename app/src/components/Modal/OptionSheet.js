import { Fragment, useState } from "react";
import { View } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import SearchField from "../ui/SearchField";
import Sheet from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 50;

/**
 * `options` are `{ value, label, description?, icon?, isDestructive? }`. One with `isAction`, such as
 * "Add a site", is listed first whatever the search. With `allowsCustomValue`, the search text is
 * offered as a value.
 */
export default function OptionSheet({
  title,
  options,
  selectedValue,
  allowsCustomValue = false,
  onSelect,
  onClose,
}) {
  const { SheetTextInput } = useGateways();
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const matches = options.filter(
    (option) => !option.isAction && matchesSearch(option.label, option.description),
  );
  const customValue = allowsCustomValue && searchText.trim();
  const customOptions =
    customValue && !matches.some(({ label }) => label === customValue)
      ? [{ value: customValue, label: `Use “${customValue}”`, icon: "add", isAction: true }]
      : [];
  const visibleOptions = [
    ...options.filter((option) => option.isAction),
    ...matches.slice(0, MAX_VISIBLE_OPTIONS),
    ...customOptions,
  ];

  return (
    <Sheet title={title} hasUnsavedEdits={Boolean(customValue)} onClose={onClose}>
      {(allowsCustomValue || options.length > MAX_OPTIONS_WITHOUT_SEARCH) && (
        <SearchField
          label={allowsCustomValue ? "Search or type your own" : "Search"}
          value={searchText}
          onChangeText={setSearchText}
          Input={SheetTextInput}
        />
      )}
      <View>
        {visibleOptions.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <ListRow
              title={option.label}
              titleColour={option.isDestructive ? "red" : option.isAction ? "blue" : "text"}
              subtitle={option.description}
              icon={option.icon}
              tone={option.isDestructive ? "red" : "blue"}
              aria-selected={option.value === selectedValue}
              trailing={
                option.value === selectedValue ? (
                  <Icon name="checkmark" size={22} colour="primary" />
                ) : null
              }
              onPress={() => onSelect(option)}
            />
          </Fragment>
        ))}
      </View>
      {(visibleOptions.length === 0 || matches.length > MAX_VISIBLE_OPTIONS) && (
        <AppText variant="label" colour="secondaryText" align="center">
          {visibleOptions.length === 0 ? "Nothing to choose from." : "Search to see the rest."}
        </AppText>
      )}
    </Sheet>
  );
}
