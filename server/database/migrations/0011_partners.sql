-- Up Migration

-- Vendors and riders in one shape. id is the partner_id of the ledger and the audit log.
CREATE VIEW partners AS
SELECT
  id, 'vendor'::text AS type, owner_id AS user_id, name, search_text, phone, status, status_reason, created_at,
  licence_number, bank_account, category, cac_number, address_line, area, lat, lng,
  NULL::text AS vehicle, NULL::text AS plate_number
FROM vendors
UNION ALL
SELECT
  user_id, 'rider'::text, user_id, name, to_search_text(name), phone, status, status_reason, riders.created_at,
  licence_number, bank_account, NULL::text, NULL::text, NULL::text, NULL::text, NULL::float, NULL::float,
  vehicle, plate_number
FROM riders JOIN users ON users.id = riders.user_id;

CREATE INDEX vendors_by_name ON vendors (search_text, id);
CREATE INDEX vendors_name_trigrams ON vendors USING gin (search_text gin_trgm_ops);
CREATE INDEX vendors_pending ON vendors (created_at, id) WHERE status = 'pending';
CREATE INDEX riders_pending ON riders (created_at, user_id) WHERE status = 'pending';

CREATE UNIQUE INDEX ledger_entries_one_transfer_per_reference ON ledger_entries (bank_reference) WHERE account = 'bank';
CREATE INDEX ledger_entries_partner_transfers ON ledger_entries (partner_id) WHERE kind IN ('payout', 'remittance');
