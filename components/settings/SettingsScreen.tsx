import { router } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { CoinsIcon } from "phosphor-react-native/src/icons/Coins";
import { GlobeSimpleIcon } from "phosphor-react-native/src/icons/GlobeSimple";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DataSection } from "@/components/backup/DataSection";
import { CountryRow } from "@/components/inputs/CountryRow";
import { CurrencyRow } from "@/components/inputs/CurrencyRow";
import { Field } from "@/components/inputs/Field";
import { PickerRow } from "@/components/inputs/PickerRow";
import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { NotificationBanner } from "@/components/ui/NotificationBanner";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useNotificationStatus, useRepairNotifications } from "@/hooks/useNotificationStatus";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from "@/utils/settings";

import { DurationSettingRow } from "./DurationSettingRow";
import { PomodoroSettings } from "./PomodoroSettings";

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const settings = useSettings();
    const { mutate: updateSettings } = useUpdateSettings();
    const { data: notificationStatus } = useNotificationStatus();
    const repairNotifications = useRepairNotifications();

    return (
        <Screen title={t("settings.title")}>
            <NotificationBanner />
            <Section title={t("settings.sections.money")}>
                <Field hint={t("settings.homeCountryHint")}>
                    <DividedGroup>
                        <CurrencyRow
                            icon={CoinsIcon}
                            label={t("settings.currency")}
                            selectedCode={settings.currency}
                            onChange={(currency) => updateSettings({ currency })}
                        />
                        <CountryRow
                            icon={GlobeSimpleIcon}
                            label={t("settings.homeCountry")}
                            selectedCode={settings.homeCountryCode}
                            onChange={(homeCountryCode) => updateSettings({ homeCountryCode })}
                        />
                    </DividedGroup>
                </Field>
            </Section>
            <Section title={t("settings.sections.timers")}>
                <DividedGroup>
                    <PomodoroSettings />
                    <DurationSettingRow name="defaultCoolMin" icon={HourglassMediumIcon} />
                </DividedGroup>
            </Section>
            <Section title={t("settings.sections.app")}>
                <DividedGroup>
                    <PickerRow
                        icon={TranslateIcon}
                        label={t("settings.language")}
                        values={LANGUAGE_PREFERENCES}
                        selectedValue={settings.language}
                        getLabel={(language) => t(`settings.languages.${language}`)}
                        onChange={(language) => updateSettings({ language })}
                    />
                    <PickerRow
                        icon={CircleHalfIcon}
                        label={t("settings.theme")}
                        values={THEME_PREFERENCES}
                        selectedValue={settings.theme}
                        getLabel={(theme) => t(`settings.themes.${theme}`)}
                        onChange={(theme) => updateSettings({ theme })}
                    />
                    <ListRow
                        icon={BellIcon}
                        label={t("settings.notifications")}
                        value={notificationStatus && t(`notifications.status.${notificationStatus}`)}
                        onPress={repairNotifications.mutate}
                    />
                    <ListRow icon={InfoIcon} label={t("about.title")} onPress={() => router.navigate("/about")} />
                </DividedGroup>
            </Section>
            <DataSection />
        </Screen>
    );
}
