export const REFUND_ARRIVAL_MESSAGE = "It reaches your bank in 3 to 10 working days.";
