import { INCIDENT_CATEGORIES } from '@dwira/domain';
import * as v from 'valibot';

const optionalString = v.fallback(v.string(), null);
const text = v.fallback(v.string(), '');

export const incidentDraftSchema = v.object({
  formatVersion: v.fallback(v.literal(1), 1),
  /** Set at the first submission attempt. Every retry uses it, so at most one incident exists. */
  incidentId: optionalString,
  category: v.fallback(v.picklist(INCIDENT_CATEGORIES), null),
  title: text,
  description: text,
  /** `id` names a file of the photos service. `url` is null until the photo is uploaded. */
  photos: v.fallback(v.array(v.object({ id: v.string(), url: optionalString })), []),
  /** True at launch when Android killed the app behind the camera or the gallery. */
  isPickerOpen: v.fallback(v.boolean(), false),
});

export const EMPTY_DRAFT = v.parse(incidentDraftSchema, {});

export function hasDraftContent({ category, title, description, photos }) {
  return Boolean(category || title.trim() || description.trim() || photos.length > 0);
}
