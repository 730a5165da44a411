// What an entry point hands to `App`, beside the services from `createDeviceServices`.

/**
 * @typedef {object} Entitlement
 * @property {'free' | 'pro'} tier
 * @property {string | null} productId
 * @property {string | null} expiresAt ISO time
 * @property {string | null} receipt The store's signed proof, which hosting a group sends to the server
 */

/**
 * `billing`, or null in a build that sells nothing. Each call rejects when the store fails or cannot be reached.
 * An adapter must acknowledge (Google Play) or finish (App Store) each purchase, those that complete later too. Google
 * refunds one that is not acknowledged within three days, and Apple delivers an unfinished one again at every launch.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, price: string, period: 'month' | 'year', renews: boolean }[]>} getProducts
 * @property {(id: string) => Promise<Entitlement | null>} purchase Null when the player cancelled, and still free
 *     while the payment is pending
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

/**
 * `notifier`.
 *
 * @typedef {object} Notifier
 * @property {(time: string) => Promise<boolean>} scheduleDaily Takes "HH:MM". False when permission was refused.
 * @property {() => Promise<void>} cancel
 * @property {() => Promise<boolean>} isAllowed
 */

/**
 * `AdSlot`, or null in a build with no ads. It calls `onDone` when its ad ends or cannot be shown.
 *
 * @typedef {React.ComponentType<{ onDone: () => void }>} AdSlot
 */

/**
 * `PlaceMap`, or null to have the app draw its own pin.
 *
 * @typedef {React.ComponentType<{ lat: number, lng: number }>} PlaceMap
 */
