import type { InferSelectModel } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import * as z from "zod";

import { SINGLETON_ID } from "@/api/database/queries";
import { achievements } from "@/api/database/schema/achievements";
import { bookmarks } from "@/api/database/schema/bookmarks";
import { breakLogs } from "@/api/database/schema/breakLogs";
import { breakSettings } from "@/api/database/schema/breakSettings";
import { breathingLogs } from "@/api/database/schema/breathingLogs";
import { delayedMessages } from "@/api/database/schema/delayedMessages";
import { events, eventSnoozes, occurrenceStatuses } from "@/api/database/schema/events";
import { frogs } from "@/api/database/schema/frogs";
import { handoverChecklists } from "@/api/database/schema/handoverChecklists";
import { handoverTemplates } from "@/api/database/schema/handoverTemplates";
import { jobEvaluations } from "@/api/database/schema/jobEvaluations";
import { meetingLogs, meetingTimer } from "@/api/database/schema/meetings";
import { messageDraft } from "@/api/database/schema/messageDraft";
import { phraseTemplates } from "@/api/database/schema/phraseTemplates";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { rateCache } from "@/api/database/schema/rateCache";
import { salaryPresets } from "@/api/database/schema/salaryPresets";
import { settings } from "@/api/database/schema/settings";
import { achievementSchema } from "@/utils/achievements";
import { bookmarkSchema } from "@/utils/bookmarks";
import { breathingLogSchema } from "@/utils/breathing";
import { delayedMessageSchema, messageDraftSchema } from "@/utils/delayedMessages";
import { eventRowSchema } from "@/utils/eventRows";
import { occurrenceStatusSchema } from "@/utils/events";
import { idSchema, instantSchema } from "@/utils/fieldSchemas";
import { frogSchema } from "@/utils/frogs";
import { handoverChecklistSchema, handoverTemplateSchema } from "@/utils/handover";
import type { MessageKey } from "@/utils/i18n";
import { jobEvaluationSchema } from "@/utils/jobEvaluations";
import { meetingLogSchema, meetingTimerSchema } from "@/utils/meetingCost";
import { breakLogSchema, breakSettingsSchema } from "@/utils/microBreaks";
import { phraseTemplateSchema } from "@/utils/phrases";
import { pomodoroSessionSchema } from "@/utils/pomodoro";
import { cachedRateSchema } from "@/utils/rates";
import { salaryPresetSchema } from "@/utils/salary";
import { settingsSchema } from "@/utils/settings";

export type TableRow = Record<string, unknown>;

export interface BackupTable {
    table: SQLiteTable;
    rowSchema: z.ZodType<TableRow>;
    /** Labels the row count in the restore preview. A table without one holds state, not records. */
    labelKey?: MessageKey;
}

/** The type parameter checks that `rowSchema` produces every column of `table`. */
function describeTable<Table extends SQLiteTable>(
    table: Table,
    rowSchema: z.ZodType<InferSelectModel<NoInfer<Table>>>,
    labelKey?: MessageKey,
): BackupTable {
    return { table, rowSchema, labelKey };
}

function addSingletonId<Row>(row: Row): Row & { id: number } {
    return { ...row, id: SINGLETON_ID };
}

const { occurrenceKey: eventTimeSchema } = occurrenceStatusSchema.shape;
const eventSnoozeSchema = z.object({
    eventId: idSchema,
    occurrenceKey: eventTimeSchema.nullable(),
    start: eventTimeSchema,
    fireAt: instantSchema,
});

/** Every table of the database. A table comes after those that its foreign keys refer to. */
export const BACKUP_TABLES: BackupTable[] = [
    describeTable(settings, settingsSchema.transform(addSingletonId)),
    describeTable(jobEvaluations, jobEvaluationSchema, "backup.records.jobs"),
    describeTable(rateCache, cachedRateSchema),
    describeTable(salaryPresets, salaryPresetSchema, "backup.records.salaryPresets"),
    describeTable(meetingLogs, meetingLogSchema, "backup.records.meetings"),
    describeTable(meetingTimer, meetingTimerSchema.transform(addSingletonId)),
    describeTable(events, eventRowSchema, "backup.records.events"),
    describeTable(occurrenceStatuses, occurrenceStatusSchema),
    describeTable(eventSnoozes, eventSnoozeSchema),
    describeTable(frogs, frogSchema, "backup.records.frogs"),
    describeTable(pomodoroSessions, pomodoroSessionSchema, "backup.records.focusSessions"),
    describeTable(breakSettings, breakSettingsSchema.transform(addSingletonId)),
    describeTable(breakLogs, breakLogSchema, "backup.records.breaks"),
    describeTable(breathingLogs, breathingLogSchema, "backup.records.breathing"),
    describeTable(phraseTemplates, phraseTemplateSchema, "backup.records.phrases"),
    describeTable(delayedMessages, delayedMessageSchema, "backup.records.messages"),
    describeTable(messageDraft, messageDraftSchema.transform(addSingletonId)),
    describeTable(handoverChecklists, handoverChecklistSchema, "backup.records.checklists"),
    describeTable(handoverTemplates, handoverTemplateSchema, "backup.records.handoverTemplates"),
    describeTable(achievements, achievementSchema, "backup.records.achievements"),
    describeTable(bookmarks, bookmarkSchema, "backup.records.bookmarks"),
];
