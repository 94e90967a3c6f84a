import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useLogMeeting } from "@/hooks/useMeetings";
import type { MeetingInput } from "@/utils/meetingCost";

interface LogButtonProps {
    form: UseFormReturn<MeetingInput>;
}

function SubmitButton({ form }: LogButtonProps): ReactElement {
    const { t } = useTranslation();
    const { mutateAsync: logMeeting, isSuccess } = useLogMeeting();
    const { submitForm } = useFormSubmit(form, logMeeting);
    return (
        <Button
            label={t(isSuccess ? "meetingCost.log.saved" : "meetingCost.log.save")}
            disabled={isSuccess}
            onPress={submitForm}
        />
    );
}

/** Logs the form's values once. Changing a value remounts the button, which enables it again. */
export function LogButton({ form }: LogButtonProps): ReactElement {
    return <SubmitButton key={JSON.stringify(useWatch({ control: form.control }))} form={form} />;
}
