/**
 * @typedef {object} CustomSetting A row of the customSettings table. It is also a SetupField.
 * @property {string} id "<vehicleId>/<key>".
 * @property {string} vehicleId
 * @property {string} key From buildSettingKey. It never changes, so a rename keeps the history.
 * @property {"number" | "text"} type Never changes.
 * @property {string} label The name that the racer gave it.
 * @property {string} groupKey A key of SETUP_GROUPS.
 * @property {string | null} unit Null for a text, or a number without a unit.
 * @property {number | null} step Null for a text.
 * @property {boolean} isHidden
 * @property {number} createdAt
 * @property {number} updatedAt The newer record wins a restore.
 */

/**
 * @typedef {object} Setup A row of the setupSnapshots table, as the repositories return it. It also
 *   has one property for each key of SETUP_FIELDS. Its values never change.
 * @property {string} id
 * @property {string} vehicleId
 * @property {Record<string, number | string>} customValues By CustomSetting key, in ascending key
 *   order. A setting without a value is absent.
 * @property {CustomSetting[]} settings The vehicle's, hidden ones included. Not a column.
 * @property {boolean} isUnknown Stands for the setup of imported runs, which was never entered.
 * @property {string | null} notes The vehicle's notes at createdAt. Only version 1 wrote them, and
 *   they are not one of the setup's values.
 * @property {number} createdAt Orders the vehicle's snapshots.
 * @property {number} updatedAt
 */

/**
 * @typedef {object} SetupChange
 * @property {string} key Of the SetupField.
 * @property {string} label "Launch power"
 * @property {string} previousText "32%", or "not set"
 * @property {string} currentText "36%", or "not set"
 * @property {string} valuesText "32 → 36%"
 * @property {string} text "Launch power 32 → 36%"
 */

export {};
