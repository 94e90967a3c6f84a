import type { NotificationEvent } from "@/api/services";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/layout";
import { SECOND_MS } from "@/constants/time";
import type { PlannedNotification } from "@/utils/notifications";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { devServices } from "./services";

const { notifier } = devServices;

/** Shows the fake notifier's due notifications in the page, in place of the system's notification tray. */
export function NotificationTray(): ReactElement {
    const [notifications, setNotifications] = useState<PlannedNotification[]>([]);

    useEffect(() => {
        const pollTimer = setInterval(async () => {
            await notifier.deliverDueNotifications();
            const delivered = notifier.deliveredNotifications.splice(0);
            if (delivered.length > 0) setNotifications((shown) => [...shown, ...delivered]);
        }, SECOND_MS);
        return () => clearInterval(pollTimer);
    }, []);

    function dismissNotification(notification: PlannedNotification, eventType?: NotificationEvent["type"]): void {
        setNotifications((shown) => shown.filter((other) => other !== notification));
        if (eventType) void notifier.emitEvent(eventType, notification);
    }

    return (
        <Column testID="dev-tray" gap="sm" style={styles.tray}>
            {notifications.map((notification) => (
                <Card key={notification.id + notification.fireAt} role="status" aria-label="Notification">
                    <AppText variant="title">{notification.title}</AppText>
                    <AppText variant="caption">{notification.body}</AppText>
                    <AppText variant="footnote">{`Sound ${notification.sound ? "on" : "off"} · Vibration ${notification.vibrate ? "on" : "off"}`}</AppText>
                    <Row gap="lg">
                        <Button
                            variant="link"
                            label="Open"
                            onPress={() => dismissNotification(notification, "pressed")}
                        />
                        {notification.hasActions && (
                            <Button
                                variant="link"
                                label="Snooze"
                                onPress={() => dismissNotification(notification, "snooze")}
                            />
                        )}
                        {notification.hasActions && (
                            <Button
                                variant="link"
                                label="Done"
                                onPress={() => dismissNotification(notification, "done")}
                            />
                        )}
                        <Button variant="link" label="Dismiss" onPress={() => dismissNotification(notification)} />
                    </Row>
                </Card>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    tray: { position: "absolute", top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
