-- +goose Up
CREATE TABLE payments (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    booking_id uuid NOT NULL,
    kind text NOT NULL,
    amount_paise bigint NOT NULL,
    mode text NOT NULL,
    paid_on date NOT NULL,
    reference text,
    voided_at timestamptz,
    void_reason text NOT NULL,
    receipt_no text NOT NULL,
    venue_id uuid NOT NULL,
    is_opening boolean NOT NULL,
    place_of_supply text NOT NULL,
    taxes jsonb NOT NULL,
    has_pdf boolean NOT NULL,
    created_at timestamptz NOT NULL,
    created_by uuid NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE,
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX payments_version ON payments (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX payments_booking_id ON payments (account_id, booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX payments_venue_id_paid_on ON payments (account_id, venue_id, paid_on) WHERE venue_id IS NOT NULL;
CREATE UNIQUE INDEX payments_unique_number ON payments (account_id, receipt_no) WHERE receipt_no <> '';

CREATE TABLE invoices (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    booking_id uuid NOT NULL,
    venue_id uuid NOT NULL,
    number text NOT NULL,
    issued_at timestamptz NOT NULL,
    status text NOT NULL,
    voided_at timestamptz,
    void_reason text NOT NULL,
    place_of_supply text NOT NULL,
    supplier jsonb NOT NULL,
    recipient jsonb NOT NULL,
    events jsonb NOT NULL,
    lines jsonb NOT NULL,
    discount_paise bigint NOT NULL,
    taxable_total bigint NOT NULL,
    cgst bigint NOT NULL,
    sgst bigint NOT NULL,
    igst bigint NOT NULL,
    round_off_paise bigint NOT NULL,
    grand_total bigint NOT NULL,
    has_pdf boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    CONSTRAINT invoices_unique_number UNIQUE (number, account_id),
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE,
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX invoices_version ON invoices (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX invoices_booking_id ON invoices (account_id, booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX invoices_venue_id_issued_at ON invoices (account_id, venue_id, issued_at) WHERE venue_id IS NOT NULL;
CREATE UNIQUE INDEX invoices_one_issued ON invoices (account_id, booking_id) WHERE status = 'issued';

CREATE TABLE credit_notes (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    invoice_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    venue_id uuid NOT NULL,
    number text NOT NULL,
    issued_at timestamptz NOT NULL,
    reason text NOT NULL,
    amount_paise bigint NOT NULL,
    taxes jsonb NOT NULL,
    has_pdf boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    CONSTRAINT credit_notes_unique_number UNIQUE (number, account_id),
    FOREIGN KEY (account_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE,
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX credit_notes_version ON credit_notes (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX credit_notes_invoice_id ON credit_notes (account_id, invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX credit_notes_booking_id ON credit_notes (account_id, booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX credit_notes_venue_id_issued_at ON credit_notes (account_id, venue_id, issued_at) WHERE venue_id IS NOT NULL;

-- Counters of receipts, refund vouchers and credit notes. The invoice counter is on venues.
CREATE TABLE document_sequences (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    series text NOT NULL,
    last_seq integer NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, venue_id, series),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);

-- +goose Down
DROP TABLE document_sequences, credit_notes, invoices, payments;
