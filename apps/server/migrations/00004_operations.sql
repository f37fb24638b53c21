-- +goose Up
CREATE TABLE enquiries (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    source text NOT NULL,
    event_date date,
    event_type text NOT NULL,
    guests integer,
    budget_paise bigint,
    stage text NOT NULL,
    follow_up_on date,
    note text NOT NULL,
    lost_reason text NOT NULL,
    booking_id uuid,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE,
    FOREIGN KEY (account_id, customer_id) REFERENCES customers ON DELETE CASCADE,
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX enquiries_version ON enquiries (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX enquiries_venue_id ON enquiries (account_id, venue_id) WHERE venue_id IS NOT NULL;
CREATE INDEX enquiries_customer_id ON enquiries (account_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX enquiries_booking_id ON enquiries (account_id, booking_id) WHERE booking_id IS NOT NULL;

CREATE TABLE quotations (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    enquiry_id uuid NOT NULL,
    items jsonb NOT NULL,
    slot_ids uuid[] NOT NULL,
    package_id uuid,
    discount_paise bigint NOT NULL,
    valid_until date NOT NULL,
    terms text NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, enquiry_id) REFERENCES enquiries ON DELETE CASCADE,
    FOREIGN KEY (account_id, package_id) REFERENCES packages ON DELETE CASCADE
);
CREATE INDEX quotations_version ON quotations (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX quotations_enquiry_id ON quotations (account_id, enquiry_id) WHERE enquiry_id IS NOT NULL;
CREATE INDEX quotations_package_id ON quotations (account_id, package_id) WHERE package_id IS NOT NULL;

CREATE TABLE room_assignments (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    room_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    guest_name text NOT NULL,
    guest_type text NOT NULL,
    check_in date NOT NULL,
    check_out date NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, room_id) REFERENCES rooms ON DELETE CASCADE,
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE,
    CONSTRAINT room_assignments_no_overlap
        EXCLUDE USING gist (account_id WITH =, room_id WITH =, daterange(check_in, check_out) WITH &&)
        WHERE (deleted_at IS NULL)
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX room_assignments_version ON room_assignments (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX room_assignments_room_id ON room_assignments (account_id, room_id) WHERE room_id IS NOT NULL;
CREATE INDEX room_assignments_booking_id ON room_assignments (account_id, booking_id) WHERE booking_id IS NOT NULL;

CREATE TABLE catering_orders (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    booking_id uuid NOT NULL,
    items jsonb NOT NULL,
    plates integer NOT NULL,
    veg_plates integer NOT NULL,
    guaranteed_plates integer,
    actual_plates integer,
    preferences text NOT NULL,
    kitchen_notes text NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX catering_orders_version ON catering_orders (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX catering_orders_booking_id ON catering_orders (account_id, booking_id) WHERE booking_id IS NOT NULL;

-- +goose Down
DROP TABLE catering_orders, room_assignments, quotations, enquiries;
