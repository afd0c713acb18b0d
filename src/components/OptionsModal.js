import { OptionList } from "./OptionList";
import { SheetModal } from "./SheetModal";

/** An OptionList in a sheet. Choosing also closes the sheet. */
export const OptionsModal = ({ options, value, onChange, onClose, ...props }) => {
  const handleChange = (selectedValue) => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <SheetModal onClose={onClose} {...props}>
      <OptionList options={options} value={value} onChange={handleChange} />
    </SheetModal>
  );
};
