import { useController } from "react-hook-form";
import FieldFrame from "../Form/FieldFrame";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * A form field that lists every option, each `{ value, label, description?, icon, tone?, disabled? }`.
 * `children` are further ListRows.
 */
export default function ChoiceField({ name, label, options, children }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message} fieldRef={ref}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          const radioIcon = isSelected ? "radio-button-on" : "radio-button-off";
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              disabled={option.disabled}
              icon={option.icon}
              tone={option.disabled ? "grey" : option.tone}
              title={option.label}
              titleColour={option.disabled ? "secondaryText" : "text"}
              subtitle={option.description}
              trailing={
                <Icon
                  name={option.disabled ? "lock-closed-outline" : radioIcon}
                  size={24}
                  colour={isSelected ? "primary" : "inputBorder"}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
        {children}
      </ListCard>
    </FieldFrame>
  );
}
