import { type ComponentType, type ReactElement, useState } from "react";

import { Divider } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";

import { OptionRow } from "./OptionRow";
import { SearchSheet } from "./SearchSheet";

export interface CodeListProps {
    /** At least one. */
    codes: string[];
    renderOption: (code: string) => ReactElement;
}

export interface CodeRowProps extends Pick<ListRowProps, "label" | "icon"> {
    selectedCode: string;
    onChange: (code: string) => void;
}

interface CodePickerRowProps extends CodeRowProps {
    selectedLabel: string;
    findCodes: (searchText: string) => string[];
    describeCode: (code: string) => { label: string; detail: string };
    listComponent: ComponentType<CodeListProps>;
}

/** A row that opens a searchable list of ISO codes, with the selected one above it. */
export function CodePickerRow({
    label,
    icon,
    selectedCode,
    selectedLabel,
    onChange,
    findCodes,
    describeCode,
    listComponent: CodeList,
}: CodePickerRowProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);

    function selectCode(code: string): void {
        setIsOpen(false);
        onChange(code);
    }

    function renderOption(code: string): ReactElement {
        return (
            <OptionRow {...describeCode(code)} isSelected={code === selectedCode} onPress={() => selectCode(code)} />
        );
    }

    function renderMatches(codes: string[]): ReactElement {
        const otherCodes = codes.filter((code) => code !== selectedCode);
        return (
            <Column grows>
                {codes.includes(selectedCode) && (
                    <>
                        {renderOption(selectedCode)}
                        <Divider />
                    </>
                )}
                {otherCodes.length > 0 && <CodeList codes={otherCodes} renderOption={renderOption} />}
            </Column>
        );
    }

    return (
        <>
            <ListRow label={label} icon={icon} value={selectedLabel} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <SearchSheet title={label} findMatches={findCodes} onClose={() => setIsOpen(false)}>
                    {renderMatches}
                </SearchSheet>
            )}
        </>
    );
}
