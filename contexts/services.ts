import type { Services } from "@/api/services";

import { createRequiredContext } from "./createRequiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
