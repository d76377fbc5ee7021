export const calendarSchemas = {}
