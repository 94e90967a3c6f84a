import { type ComponentType, type ReactElement, useState } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";

import { SearchSheet } from "./SearchSheet";

export interface CodeListProps {
    codes: string[];
    selectedCode: string;
    onSelect: (code: string) => void;
}

export interface CodeRowProps extends Pick<ListRowProps, "label" | "icon"> {
    selectedCode: string;
    onChange: (code: string) => void;
}

interface CodePickerRowProps extends CodeRowProps {
    selectedLabel: string;
    findCodes: (searchText: string) => string[];
    listComponent: ComponentType<CodeListProps>;
}

/** A row that opens a searchable list of ISO codes. */
export function CodePickerRow({
    label,
    icon,
    selectedCode,
    selectedLabel,
    onChange,
    findCodes,
    listComponent: CodeList,
}: CodePickerRowProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);

    function selectCode(code: string): void {
        setIsOpen(false);
        onChange(code);
    }

    return (
        <>
            <ListRow label={label} icon={icon} value={selectedLabel} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <SearchSheet title={label} findMatches={findCodes} onClose={() => setIsOpen(false)}>
                    {(codes) => <CodeList codes={codes} selectedCode={selectedCode} onSelect={selectCode} />}
                </SearchSheet>
            )}
        </>
    );
}
