import { buildingSchema, residentSchema, unitSchema } from '@dwira/domain';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { runRequest } from './runRequest';

export function createProfileService({ firestore, fetchDocument }) {
  return {
    fetchResident: (residentId) => fetchDocument('residents', residentId, residentSchema),

    async fetchUnitAndBuilding(unitId) {
      const unit = await fetchDocument('units', unitId, unitSchema);
      return { unit, building: await fetchDocument('buildings', unit.buildingId, buildingSchema) };
    },

    /** `preferences` holds any of `locale` and the three `notify*` flags. */
    savePreferences: (residentId, preferences) =>
      runRequest(() => updateDoc(doc(firestore, 'residents', residentId), preferences)),
  };
}
