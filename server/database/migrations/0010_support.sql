-- Up Migration

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The role in which the user needs help.
  role text NOT NULL CHECK (role IN ('customer', 'vendor', 'rider')),
  order_id uuid REFERENCES orders,
  subject text NOT NULL,
  is_system_alert boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('open', 'waiting', 'resolved')),
  status_changed_at timestamptz NOT NULL,
  -- The queue's first sort key: 0 while the ticket's order is active, otherwise 1.
  queue_rank smallint NOT NULL DEFAULT 1 CHECK (queue_rank IN (0, 1)),
  -- Messages that the user has not read.
  unread_count integer NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON tickets (user_id, last_message_at, id);
CREATE INDEX tickets_queue ON tickets (status, queue_rank, status_changed_at, id) WHERE status <> 'resolved';
CREATE INDEX tickets_resolved ON tickets (status_changed_at, id) WHERE status = 'resolved';
CREATE INDEX ON tickets (order_id);
CREATE UNIQUE INDEX tickets_one_unresolved_per_order ON tickets (user_id, order_id) WHERE status <> 'resolved';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ticket_id uuid NOT NULL REFERENCES tickets,
  sender_type text NOT NULL CHECK (sender_type IN ('user', 'agent', 'system')),
  sender_id uuid REFERENCES users,
  -- The request's Idempotency-Key, by which the sender's app recognises a message whose response was lost.
  client_id text,
  body text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON messages (ticket_id, sequence_number);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  reason text NOT NULL,
  amount_kobo bigint,
  order_id uuid REFERENCES orders,
  ticket_id uuid REFERENCES tickets,
  -- The vendor's id or the rider's user id.
  partner_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (order_id, id) WHERE order_id IS NOT NULL;
CREATE INDEX ON audit_entries (partner_id, id) WHERE partner_id IS NOT NULL;
CREATE INDEX ON audit_entries (ticket_id, id) WHERE ticket_id IS NOT NULL;

CREATE INDEX refunds_awaiting_support ON refunds (order_id) WHERE status IN ('failed', 'needs_attention');
