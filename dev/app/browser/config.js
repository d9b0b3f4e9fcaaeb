import { getApiUrl } from "../getApiUrl.js";

// End-to-end tests share one static export, so each sets its own values in sessionStorage before the page loads.
export const apiUrl = window.sessionStorage.getItem("kawo.apiUrl") ?? getApiUrl(window.location.hostname);
export const notificationPermission = window.sessionStorage.getItem("kawo.notificationPermission") ?? "granted";
export const locationPermission = window.sessionStorage.getItem("kawo.locationPermission") ?? "granted";
