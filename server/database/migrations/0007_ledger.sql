-- Up Migration

-- Debits are positive and credits negative. The entries that share a posting_id sum to zero.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  posting_id uuid NOT NULL,
  account text NOT NULL CHECK (
    account IN (
      'paystack', 'gateway_fees', 'bank', 'customer_prepayments', 'refunds_payable',
      'vendor_payable', 'rider_payable', 'rider_cash', 'platform_revenue', 'platform_losses'
    )
  ),
  -- The vendor's id or the rider's user id.
  partner_id uuid,
  kind text NOT NULL CHECK (
    kind IN ('payment', 'sale', 'promotion', 'commission', 'rider_pay', 'refund', 'payout', 'remittance')
  ),
  amount_kobo bigint NOT NULL CHECK (amount_kobo <> 0),
  order_id uuid REFERENCES orders,
  bank_reference text,
  created_at timestamptz NOT NULL,
  CHECK ((partner_id IS NOT NULL) = (account IN ('vendor_payable', 'rider_payable', 'rider_cash')))
);
CREATE INDEX ON ledger_entries (order_id);
CREATE INDEX ON ledger_entries (partner_id, account, created_at, id) WHERE partner_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_one_earning_per_order ON ledger_entries (order_id, account)
  WHERE account IN ('vendor_payable', 'rider_payable') AND kind IN ('sale', 'rider_pay');

-- Running sums of each partner's entries, so that a balance does not scan the partner's history.
CREATE TABLE ledger_totals (
  partner_id uuid NOT NULL,
  account text NOT NULL,
  kind text NOT NULL,
  amount_kobo bigint NOT NULL,
  PRIMARY KEY (partner_id, account, kind)
);

CREATE FUNCTION apply_ledger_postings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM new_entries GROUP BY posting_id HAVING sum(amount_kobo) <> 0) THEN
    RAISE EXCEPTION 'The amount_kobo values of a posting must sum to zero';
  END IF;

  -- The fixed order keeps concurrent postings from deadlocking.
  INSERT INTO ledger_totals (partner_id, account, kind, amount_kobo)
  SELECT partner_id, account, kind, sum(amount_kobo) FROM new_entries WHERE partner_id IS NOT NULL
  GROUP BY partner_id, account, kind ORDER BY partner_id, account, kind
  ON CONFLICT (partner_id, account, kind) DO UPDATE SET amount_kobo = ledger_totals.amount_kobo + excluded.amount_kobo;
  RETURN NULL;
END $$;

CREATE TRIGGER ledger_entries_apply_postings AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION apply_ledger_postings();

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only';
END $$;

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
