/** The iOS bundle id and the Android package. */
export const APP_ID = 'app.whimbout';

/** Monthly, then yearly. */
export const PRO_PRODUCT_IDS = ['whimbout_pro_monthly', 'whimbout_pro_yearly'];
