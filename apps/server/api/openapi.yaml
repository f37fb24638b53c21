openapi: 3.0.3
info:
  title: Toran API
  version: 1.1.0
  description: |
    Sign-in, sync and tax documents for the Toran app.

    Amounts are integer paise. Dates are `YYYY-MM-DD` in Indian time, times are `HH:MM`, timestamps
    are RFC 3339, and ids are UUIDs made by the client.

    Each synced entity has one schema, listed in `Records`. A `create` change must carry the schema's
    `required` fields that are not `readOnly`, and takes each `default` for the rest. An `update`
    carries only the fields that changed. No change may carry a `readOnly` or unknown field. A pulled
    record leaves out the fields that its `x-visibility` (`price` or `contact`) hides from
    the member.
security: [{ bearerAuth: [] }]
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '204': { description: The process is running. }
  /ready:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL answers.
      security: []
      responses:
        '204': { description: The server can take requests. }
        default: { $ref: '#/components/responses/Failure' }
  /config:
    get:
      operationId: getClientConfig
      summary: Returns the operator's settings that the app needs.
      security: []
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientConfig' } } }
  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Sends a six-digit code by SMS, whether or not the number is known.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OtpRequest' } } }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchanges a code for a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OtpVerification' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/link/request:
    post:
      operationId: requestLink
      summary: Sends a single-use sign-in link by e-mail.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkRequest' } } }
      responses:
        '204': { description: The link was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/link:
    get:
      operationId: getLinkPage
      summary: Serves a page that opens `toran://sign-in?token=…`. It does not consume the token.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/link/verify:
    post:
      operationId: verifyLink
      summary: Exchanges a link's token for a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkVerification' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/memberships:
    get:
      operationId: listMemberships
      summary: Lists the user's accounts, including invitations received since sign-in.
      responses:
        '200':
          description: The memberships.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/switch-account:
    post:
      operationId: switchAccount
      summary: Returns a session for another of the user's accounts.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountSwitch' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the caller's session.
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Failure' }
  /devices:
    get:
      operationId: listDevices
      summary: Lists the user's signed-in devices.
      responses:
        '200':
          description: The devices, most recently used first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Device' } }
        default: { $ref: '#/components/responses/Failure' }
  /devices/{id}:
    delete:
      operationId: revokeDevice
      summary: Signs one of the user's devices out.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The device's token no longer works. }
        default: { $ref: '#/components/responses/Failure' }
  /push-token:
    put:
      operationId: registerPushToken
      summary: Registers the caller's session for reminders.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRegistration' } } }
      responses:
        '204': { description: The session is registered. }
        default: { $ref: '#/components/responses/Failure' }
  /reminders:
    get:
      operationId: listReminders
      summary: Lists the member's next reminders, which the phone schedules as local notifications.
      responses:
        '200':
          description: At most 60 reminders from today on, earliest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        default: { $ref: '#/components/responses/Failure' }
  /accounts:
    post:
      operationId: createAccount
      summary: Creates an account with the caller as owner. A repeated `id` returns the same account.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountCreation' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Failure' }
  /account/delete:
    post:
      operationId: deleteAccount
      summary: Deletes the session's account with all of its records and files. Owner only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /account/leave:
    post:
      operationId: leaveAccount
      summary: Deactivates the caller's membership. The owner cannot leave.
      responses:
        '204': { description: The caller is no longer a member. }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    get:
      operationId: pullChanges
      summary: Returns the next page of the records that the member may see.
      parameters:
        - name: since
          in: query
          description: The previous page's cursor; empty for a first sync.
          allowEmptyValue: true
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: One page, read from one snapshot.
          content: { application/json: { schema: { $ref: '#/components/schemas/PullPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sync/push:
    post:
      operationId: pushMutations
      summary: Applies mutations in order, up to the first rejection. The body is at most 5 MB.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Pushed' }
        '403': { $ref: '#/components/responses/Pushed' }
        '409': { $ref: '#/components/responses/Pushed' }
        '422': { $ref: '#/components/responses/Pushed' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/events:
    get:
      operationId: openEventSocket
      summary: Upgrades to a WebSocket that carries `SyncEvent` messages.
      description: |
        The client's first message is `{ "token": "…" }`, so that no token is in a URL. The server
        answers with a `version` event, sends a `heartbeat` event every 25 seconds, and closes with
        code 4401 when the session or membership ends.
      security: []
      responses:
        '101':
          description: The socket is open.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncEvent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/history:
    get:
      operationId: listBookingHistory
      summary: Lists who changed a booking and its functions, filtered by the member's permissions.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The entries, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        default: { $ref: '#/components/responses/Failure' }
  /invoices:
    post:
      operationId: issueInvoice
      summary: Issues a booking's invoice. A repeated `id` returns the same invoice.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceRequest' } } }
      responses:
        '201':
          description: The invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invoices/{id}/void:
    post:
      operationId: voidInvoice
      summary: Voids an invoice. Its number is never reused.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoidRequest' } } }
      responses:
        '200':
          description: The void invoice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
        default: { $ref: '#/components/responses/Failure' }
  /credit-notes:
    post:
      operationId: issueCreditNote
      summary: Issues a credit note against an issued invoice. A repeated `id` returns the same note.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CreditNoteRequest' } } }
      responses:
        '201':
          description: The credit note.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreditNote' } } }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: uploadDocument
      summary: Stores the PDF (at most 5 MB) of an invoice, payment or credit note. The first one stays.
      requestBody:
        required: true
        content: { application/pdf: { schema: { type: string, format: binary } } }
      responses:
        '204': { description: A PDF is stored for the record. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadDocument
      summary: Returns the stored PDF of an invoice, payment or credit note.
      responses:
        '200':
          description: The PDF.
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /imports/template:
    get:
      operationId: downloadImportTemplate
      summary: Returns an empty workbook with the headings that an import recognises.
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/preview:
    post:
      operationId: previewImport
      summary: Reads a .xlsx or .csv file (at most 10 MB and 20,000 rows) and writes nothing.
      parameters:
        - { $ref: '#/components/parameters/ImportVenueId' }
        - { $ref: '#/components/parameters/ImportColumns' }
      requestBody: { $ref: '#/components/requestBodies/ImportFile' }
      responses:
        '200':
          description: The matched columns and each row's status.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /imports:
    post:
      operationId: importBookings
      summary: Imports the next `limit` ready rows of a file. Repeat until `remainingCount` is 0.
      parameters:
        - { $ref: '#/components/parameters/ImportVenueId' }
        - { $ref: '#/components/parameters/ImportColumns' }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 20000 } }
      requestBody: { $ref: '#/components/requestBodies/ImportFile' }
      responses:
        '200':
          description: The progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /exports/gstr1:
    get:
      operationId: exportGstr1
      summary: Returns a month's GSTR-1 workbook, with the sales and receipts registers.
      parameters:
        - { name: gstin, in: query, required: true, schema: { $ref: '#/components/schemas/Gstin' } }
        - name: month
          in: query
          required: true
          schema: { type: string, pattern: '^20\d{2}-(0[1-9]|1[0-2])$' }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Failure' }
  /exports/account:
    get:
      operationId: exportAccount
      summary: Returns all of the account's data as one workbook. Owner only.
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ImportVenueId:
      name: venueId
      in: query
      required: true
      description: The venue of the rows that name none.
      schema: { $ref: '#/components/schemas/Id' }
    ImportColumns:
      name: columns
      in: query
      description: The field of each of the preview's `columns`, in order. Without it, they are matched by heading.
      explode: false
      schema: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ImportField' } }
  requestBodies:
    ImportFile:
      required: true
      content: { application/octet-stream: { schema: { type: string, format: binary } } }
  responses:
    Failure:
      description: The request failed. A 429 carries `Retry-After`.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    SignedIn:
      description: The session.
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    Pushed:
      description: The applied mutations, and the rejection that ended the push, if any.
      content: { application/json: { schema: { $ref: '#/components/schemas/PushResult' } } }
    Workbook:
      description: An Excel workbook.
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: { type: string, format: binary }
  schemas:
    # Values
    Id: { type: string, format: uuid }
    Date: { type: string, format: date, x-go-type: string }
    Time: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    Timestamp: { type: string, format: date-time }
    Name: { type: string, minLength: 1, maxLength: 200 }
    Phone: { type: string, pattern: '^\d{10}$' }
    Email: { type: string, maxLength: 200, pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$' }
    Gstin: { type: string, pattern: '^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]$' }
    StateCode: { type: string, pattern: '^(0[1-9]|1\d|2[0-4679]|3[0-8])$' }
    Paise: { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
    Quantity:
      description: At most three decimals.
      type: number
      format: double
      x-decimals: 3
      minimum: 0.001
      maximum: 1000000
    GstRate:
      description: A percentage with at most two decimals.
      type: number
      format: double
      x-decimals: 2
      minimum: 0
      maximum: 100
    Language: { type: string, enum: [en, hi, mr, gu, ta, te, kn, bn] }
    Role: { type: string, enum: [owner, manager, accountant, frontdesk, staff] }
    Permission:
      type: string
      enum:
        - booking.write
        - booking.confirm
        - booking.delete
        - enquiry.write
        - catalog.write
        - invoice.issue
        - payment.write
        - payment.read
        - reports.read
        - settings.write
    ItemKind: { type: string, enum: [hall, room, food, decoration, sound, addon] }
    Region:
      description: '`IN` for all of India, or an ISO 3166-2 state such as `IN-MH`.'
      type: string
      pattern: '^IN(-[A-Z]{2})?$'

    # Errors
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_field
        - limit_exceeded
        - unauthenticated
        - forbidden
        - not_found
        - rate_limited
        - unavailable
        - internal
        - code_invalid
        - code_expired
        - link_invalid
        - sms_unavailable
        - slot_conflict
        - slot_overlap
        - slot_archived
        - room_conflict
        - hold_not_expired
        - booking_cancelled
        - invalid_transition
        - enquiry_converted
        - record_in_use
        - duplicate_record
        - prefix_taken
        - invoice_exists
        - invoice_empty
        - invoice_void
        - invoice_credited
        - total_changed
        - amount_exceeded
        - file_unreadable
        - file_too_large
        - file_encoding
        - header_missing
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English; the app translates `code`. }
        field: { type: string }
        mutationId: { type: string, description: The rejected mutation of a push. }
        recordId: { type: string, description: The record whose change was rejected. }
        conflictingId: { type: string, description: The record that is in the way. }
    ErrorBody:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/Error' }

    # Sign-in and accounts
    ClientConfig:
      type: object
      required: [isSmsEnabled]
      properties:
        isSmsEnabled: { type: boolean }
        supportUrl: { type: string }
    OtpRequest:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        language: { $ref: '#/components/schemas/Language' }
    OtpVerification:
      type: object
      additionalProperties: false
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        code: { type: string, pattern: '^\d{6}$' }
        deviceName: { type: string, maxLength: 200 }
    LinkRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    LinkVerification:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
        deviceName: { type: string, maxLength: 200 }
    AccountCreation:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
    AccountSwitch:
      type: object
      additionalProperties: false
      required: [accountId]
      properties:
        accountId: { $ref: '#/components/schemas/Id' }
    AccountDeletion:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, maxLength: 200, description: Must equal the account's name. }
    Membership:
      type: object
      required: [accountId, accountName, memberId, role]
      properties:
        accountId: { $ref: '#/components/schemas/Id' }
        accountName: { type: string }
        memberId: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
    Session:
      type: object
      required: [token, userId, accountId, memberships]
      properties:
        token: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
        accountId: { type: string, format: uuid, nullable: true }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    Device:
      type: object
      required: [id, name, lastUsedAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        lastUsedAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent: { type: boolean }
    PushRegistration:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
    Reminder:
      type: object
      required: [id, kind, recordId, customerName, dueOn, fireAt]
      properties:
        id: { type: string, description: The same for the same reminder in every reply and event. }
        kind: { type: string, enum: [follow_up_due, hold_expiring, balance_due] }
        recordId: { type: string, format: uuid, description: The enquiry or booking. }
        customerName: { type: string }
        dueOn: { $ref: '#/components/schemas/Date' }
        fireAt: { $ref: '#/components/schemas/Timestamp' }
        amountPaise: { type: integer, format: int64 }

    # Sync
    Change:
      type: object
      required: [entity, id, operation]
      properties:
        entity: { type: string, description: A property name of `Records`. }
        id: { type: string }
        operation: { type: string, enum: [create, update, delete] }
        fields: { type: object, additionalProperties: true }
    Mutation:
      type: object
      required: [id, updatedAt, changes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        changes:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/Change' }
    PushRequest:
      type: object
      required: [mutations]
      properties:
        mutations: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Mutation' } }
    PushResult:
      type: object
      required: [appliedMutationIds, accountVersion]
      properties:
        appliedMutationIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        accountVersion: { type: integer, format: int64 }
        error: { $ref: '#/components/schemas/Error' }
    PullPage:
      type: object
      required: [cursor, epoch, accountVersion, hasMore, isReset, serverTime, records, deletedIds]
      properties:
        cursor: { type: string }
        epoch: { type: string, description: Changes when the database is restored. }
        accountVersion:
          type: integer
          format: int64
          description: The highest version that the page covers.
        latestVersion:
          type: integer
          format: int64
          description: The account's current version, from which the app derives its progress.
        hasMore: { type: boolean }
        isReset: { type: boolean }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        records: { $ref: '#/components/schemas/Records' }
        deletedIds:
          type: object
          additionalProperties: { type: array, items: { $ref: '#/components/schemas/Id' } }
    SyncEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [version, reminder, heartbeat] }
        accountVersion: { type: integer, format: int64 }
        reminder: { $ref: '#/components/schemas/Reminder' }
    HistoryEntry:
      type: object
      required: [id, memberName, occurredAt, changes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        memberName: { type: string, description: Empty for a change that a job made. }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        changes: { type: array, items: { $ref: '#/components/schemas/HistoryChange' } }
    HistoryChange:
      type: object
      required: [entity, id, operation, fields]
      properties:
        entity: { type: string }
        id: { $ref: '#/components/schemas/Id' }
        operation: { type: string, enum: [create, update, delete] }
        label: { type: string, description: "The record's description, guest name or number." }
        fields: { type: object, additionalProperties: true }
        previousFields: { type: object, additionalProperties: true }
    Records:
      type: object
      properties:
        account: { type: array, items: { $ref: '#/components/schemas/Account' } }
        member: { type: array, items: { $ref: '#/components/schemas/Member' } }
        rolePermission: { type: array, items: { $ref: '#/components/schemas/RolePermission' } }
        venue: { type: array, items: { $ref: '#/components/schemas/Venue' } }
        slot: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        customer: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        package: { type: array, items: { $ref: '#/components/schemas/Package' } }
        room: { type: array, items: { $ref: '#/components/schemas/Room' } }
        menuItem: { type: array, items: { $ref: '#/components/schemas/MenuItem' } }
        auspiciousDate: { type: array, items: { $ref: '#/components/schemas/AuspiciousDate' } }
        booking: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        lineItem: { type: array, items: { $ref: '#/components/schemas/LineItem' } }
        enquiry: { type: array, items: { $ref: '#/components/schemas/Enquiry' } }
        quotation: { type: array, items: { $ref: '#/components/schemas/Quotation' } }
        roomAssignment: { type: array, items: { $ref: '#/components/schemas/RoomAssignment' } }
        cateringOrder: { type: array, items: { $ref: '#/components/schemas/CateringOrder' } }
        payment: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        invoice: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
        creditNote: { type: array, items: { $ref: '#/components/schemas/CreditNote' } }

    # Synced entities
    Account:
      type: object
      required: [id, updatedAt, name, ownerUserId, createdAt]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        ownerUserId: { type: string, format: uuid, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    Member:
      description: An invitation until the user who proves its `phone` or `email` signs in.
      type: object
      required: [id, updatedAt, role]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        accountId: { type: string, format: uuid, readOnly: true }
        userId: { type: string, format: uuid, nullable: true, readOnly: true }
        role: { $ref: '#/components/schemas/Role' }
        venueIds:
          {
            type: array,
            maxItems: 1000,
            uniqueItems: true,
            default: [],
            items: { $ref: '#/components/schemas/Id' },
          }
        active: { type: boolean, default: true }
        name: { type: string, maxLength: 200, default: '' }
        phone: { type: string, pattern: '^\d{10}$', nullable: true }
        email:
          { type: string, maxLength: 200, pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$', nullable: true }
    RolePermission:
      description: The server creates one for each role other than owner, with the account.
      type: object
      required: [id, updatedAt, role, flags]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        accountId: { type: string, format: uuid, readOnly: true }
        role: { $ref: '#/components/schemas/Role' }
        flags:
          {
            type: array,
            maxItems: 20,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Permission' },
          }
    Venue:
      type: object
      required: [id, updatedAt, name, type, capacity, stateCode]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        accountId: { type: string, format: uuid, readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        type:
          type: string
          enum:
            [
              banquet_hall,
              wedding_hall,
              function_hall,
              marriage_lawn,
              garden,
              party_lawn,
              resort,
              convention_centre,
            ]
        capacity: { type: integer, minimum: 1, maximum: 100000 }
        gstin:
          { type: string, pattern: '^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]$', nullable: true }
        stateCode: { $ref: '#/components/schemas/StateCode' }
        invoicePrefix:
          description: Unique in the account. Without one, the server derives it from `name`.
          type: string
          pattern: '^[A-Z][A-Z0-9]{0,4}$'
        nextInvoiceSeq:
          description: The next number of `invoiceFinancialYear`. A write raises the current year's.
          type: integer
          minimum: 1
          maximum: 9999
          default: 1
        invoiceFinancialYear:
          description: The calendar year in which the financial year of `nextInvoiceSeq` starts.
          type: integer
          readOnly: true
        archived: { type: boolean, default: false }
        legalName: { type: string, maxLength: 200, default: '' }
        address: { type: string, maxLength: 500, default: '' }
        phone: { type: string, pattern: '^\d{10}$', nullable: true }
        chargesGst: { type: boolean, default: true }
        usesOwnPlaceOfSupply:
          description: Makes the venue's state, not the customer's, the default place of supply.
          type: boolean
          default: false
        upiId:
          { type: string, pattern: '^[\w.-]{2,100}@[A-Za-z][A-Za-z0-9.]{1,63}$', nullable: true }
        termsAndConditions: { type: string, maxLength: 5000, default: '' }
        taxDefaults:
          {
            type: array,
            maxItems: 6,
            default: [],
            items: { $ref: '#/components/schemas/TaxDefault' },
          }
        festivalRegion:
          description: Null follows `stateCode`.
          type: string
          pattern: '^IN(-[A-Z]{2})?$'
          nullable: true
        instalmentPlan:
          {
            type: array,
            maxItems: 12,
            default: [],
            items: { $ref: '#/components/schemas/InstalmentStep' },
          }
        extraPresets:
          {
            type: array,
            maxItems: 50,
            default: [],
            x-visibility: price,
            items: { $ref: '#/components/schemas/ExtraPreset' },
          }
    TaxDefault:
      description: Replaces the standard rate and SAC of one kind of line item.
      type: object
      additionalProperties: false
      required: [kind, gstRatePct, hsnSac]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        gstRatePct: { $ref: '#/components/schemas/GstRate' }
        hsnSac: { type: string, pattern: '^\d{4,8}$' }
    InstalmentStep:
      description: The percentages of a plan add up to 100.
      type: object
      additionalProperties: false
      required: [percent]
      properties:
        percent: { type: integer, minimum: 1, maximum: 100 }
        daysBeforeEvent:
          { type: integer, minimum: 0, maximum: 730, description: Absent means on booking. }
    ExtraPreset:
      type: object
      additionalProperties: false
      required: [description, unitPaise]
      properties:
        description: { $ref: '#/components/schemas/Name' }
        unitPaise: { $ref: '#/components/schemas/Paise' }
    Slot:
      description: A slot whose `end` is not after its `start` ends on the next day.
      type: object
      required: [id, updatedAt, venueId, label, start, end, baseRatePaise]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/Name' }
        start: { $ref: '#/components/schemas/Time' }
        end: { $ref: '#/components/schemas/Time' }
        baseRatePaise:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000, x-visibility: price }
        muhuratRatePaise:
          {
            type: integer,
            format: int64,
            minimum: 1,
            maximum: 100000000000,
            nullable: true,
            x-visibility: price,
          }
        weekendRatePaise:
          {
            type: integer,
            format: int64,
            minimum: 1,
            maximum: 100000000000,
            nullable: true,
            x-visibility: price,
          }
        archived: { type: boolean, default: false }
    Customer:
      type: object
      required: [id, updatedAt, name, phone, stateCode]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        accountId: { type: string, format: uuid, readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        phone: { type: string, pattern: '^\d{10}$', x-visibility: contact }
        stateCode: { $ref: '#/components/schemas/StateCode' }
        gstin:
          {
            type: string,
            pattern: '^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]$',
            nullable: true,
            x-visibility: contact,
          }
        address: { type: string, maxLength: 500, default: '', x-visibility: contact }
    Component:
      description: A priced item of a package or quotation.
      type: object
      additionalProperties: false
      required: [kind, description, qty, unitPaise, gstRatePct]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        description: { $ref: '#/components/schemas/Name' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPaise: { $ref: '#/components/schemas/Paise' }
        gstRatePct: { $ref: '#/components/schemas/GstRate' }
        hsnSac: { type: string, pattern: '^\d{4,8}$' }
        perGuest: { type: boolean, description: Multiplies `qty` by the guest count. }
    Package:
      type: object
      required: [id, updatedAt, venueId, name, components]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        components:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            x-visibility: price,
            items: { $ref: '#/components/schemas/Component' },
          }
        archived: { type: boolean, default: false }
    Room:
      type: object
      required: [id, updatedAt, venueId, number, type, ratePaise]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        number: { type: string, minLength: 1, maxLength: 20 }
        type: { $ref: '#/components/schemas/Name' }
        ratePaise:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000, x-visibility: price }
        archived: { type: boolean, default: false }
    MenuItem:
      type: object
      required: [id, updatedAt, venueId, name, category, veg, pricePerPlatePaise]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        category: { $ref: '#/components/schemas/Name' }
        veg: { type: boolean }
        pricePerPlatePaise:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000, x-visibility: price }
        archived: { type: boolean, default: false }
    AuspiciousDate:
      description: A date that the owner added or, with `isHidden`, hid from the bundled list.
      type: object
      required: [id, updatedAt, date, name, kind]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
        kind: { type: string, enum: [muhurtam, festival] }
        region: { type: string, pattern: '^IN(-[A-Z]{2})?$', default: IN }
        isHidden: { type: boolean, default: false }
    Booking:
      type: object
      required: [id, updatedAt, venueId, date, slotIds, eventType, guests]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        customerId:
          { type: string, format: uuid, nullable: true, description: Required unless `isBlock`. }
        date: { $ref: '#/components/schemas/Date' }
        slotIds:
          {
            type: array,
            minItems: 1,
            maxItems: 24,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Id' },
          }
        eventType: { $ref: '#/components/schemas/Name' }
        guests: { type: integer, minimum: 1, maximum: 100000 }
        packageId: { type: string, format: uuid, nullable: true }
        status:
          { type: string, enum: [tentative, confirmed, cancelled, completed], default: tentative }
        holdUntil: { type: string, format: date, x-go-type: string, nullable: true }
        discountPaise:
          {
            type: integer,
            format: int64,
            minimum: 0,
            maximum: 100000000000,
            default: 0,
            x-visibility: price,
          }
        cancellationChargePaise:
          {
            type: integer,
            format: int64,
            minimum: 0,
            maximum: 100000000000,
            default: 0,
            x-visibility: price,
          }
        parentBookingId: { type: string, format: uuid, nullable: true }
        note: { type: string, maxLength: 5000, default: '' }
        isBlock:
          description: The slots are closed, for the reason in `eventType`. A block has no customer or money.
          type: boolean
          default: false
        instalments:
          {
            type: array,
            maxItems: 12,
            default: [],
            x-visibility: price,
            items: { $ref: '#/components/schemas/Instalment' },
          }
        openingTotalPaise:
          description: >-
            An imported booking's exact total, tax included. Line items add to it. A push may only set
            it to 0, to replace it with line items.
          type: integer
          format: int64
          minimum: 0
          maximum: 100000000000
          default: 0
          x-visibility: price
        isHoldRelease:
          description: Makes a cancellation fail unless the booking is tentative and expired.
          type: boolean
          writeOnly: true
        createdBy: { type: string, format: uuid, readOnly: true, description: A member id. }
    Instalment:
      description: Payments cover instalments in order. The last takes whatever remains of the total.
      type: object
      additionalProperties: false
      required: [dueOn, amountPaise]
      properties:
        dueOn: { $ref: '#/components/schemas/Date' }
        amountPaise: { type: integer, format: int64, minimum: 0, maximum: 100000000000 }
    LineItem:
      description: |
        The line generated from a catering order or room assignment has that record's id in
        `sourceId`, and the id UUIDv5(namespace `sourceId`, name `lineItem`).
      type: object
      required: [id, updatedAt, bookingId, kind, description, qty, unitPaise, gstRatePct, hsnSac]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        bookingId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        description: { $ref: '#/components/schemas/Name' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPaise:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000, x-visibility: price }
        gstRatePct: { $ref: '#/components/schemas/GstRate' }
        hsnSac: { type: string, pattern: '^\d{4,8}$' }
        sourceId: { type: string, format: uuid, nullable: true }
        creationOrder:
          description: |
            The creating mutation's `updatedAt` in milliseconds × 1000, plus the change's index. A
            wedding's lines are ordered by it, then by `id`.
          type: integer
          format: int64
          readOnly: true
    Enquiry:
      type: object
      required: [id, updatedAt, venueId, customerId, source]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        venueId: { $ref: '#/components/schemas/Id' }
        customerId: { $ref: '#/components/schemas/Id' }
        source: { type: string, enum: [phone, whatsapp, walkin, other] }
        eventDate: { type: string, format: date, x-go-type: string, nullable: true }
        eventType: { type: string, maxLength: 200, default: '' }
        guests: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        budgetPaise:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000, nullable: true }
        stage:
          { type: string, enum: [new, contacted, site_visit, negotiating, won, lost], default: new }
        followUpOn: { type: string, format: date, x-go-type: string, nullable: true }
        note: { type: string, maxLength: 5000, default: '' }
        lostReason: { type: string, maxLength: 200, default: '' }
        bookingId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    Quotation:
      description: Holds no slot. Its id is UUIDv5(namespace `enquiryId`, name `quotation`).
      type: object
      required: [id, updatedAt, enquiryId, items, validUntil]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        enquiryId: { $ref: '#/components/schemas/Id' }
        items:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            items: { $ref: '#/components/schemas/Component' },
          }
        slotIds:
          {
            type: array,
            maxItems: 24,
            uniqueItems: true,
            default: [],
            items: { $ref: '#/components/schemas/Id' },
          }
        packageId: { type: string, format: uuid, nullable: true }
        discountPaise:
          { type: integer, format: int64, minimum: 0, maximum: 100000000000, default: 0 }
        validUntil: { $ref: '#/components/schemas/Date' }
        terms: { type: string, maxLength: 5000, default: '' }
    RoomAssignment:
      description: Takes the nights from `checkIn` up to, and not including, `checkOut`.
      type: object
      required: [id, updatedAt, roomId, bookingId, checkIn, checkOut]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        roomId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        guestName: { type: string, maxLength: 200, default: '' }
        guestType: { type: string, enum: [guest, vip, host], default: guest }
        checkIn: { $ref: '#/components/schemas/Date' }
        checkOut: { $ref: '#/components/schemas/Date' }
    CateringOrder:
      description: Its id is UUIDv5(namespace `bookingId`, name `cateringOrder`).
      type: object
      required: [id, updatedAt, bookingId, plates, vegPlates]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        bookingId: { $ref: '#/components/schemas/Id' }
        items:
          {
            type: array,
            maxItems: 200,
            default: [],
            items: { $ref: '#/components/schemas/CateringItem' },
          }
        plates: { type: integer, minimum: 1, maximum: 100000, description: The expected count. }
        vegPlates: { type: integer, minimum: 0, maximum: 100000 }
        guaranteedPlates: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        actualPlates: { type: integer, minimum: 0, maximum: 100000, nullable: true }
        preferences: { type: string, maxLength: 5000, default: '' }
        kitchenNotes: { type: string, maxLength: 5000, default: '' }
    CateringItem:
      type: object
      additionalProperties: false
      required: [menuItemId, qty]
      properties:
        menuItemId: { $ref: '#/components/schemas/Id' }
        qty:
          {
            type: number,
            format: double,
            x-decimals: 3,
            minimum: 0.001,
            maximum: 1000,
            description: Portions for each plate.,
          }
    Payment:
      description: Never edited or deleted. An update may only set `voidedAt` with `voidReason`.
      type: object
      required: [id, updatedAt, bookingId, amountPaise, mode, paidOn]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        bookingId: { $ref: '#/components/schemas/Id' }
        kind:
          {
            type: string,
            enum: [payment, refund, deposit, deposit_refund, deposit_applied],
            default: payment,
          }
        amountPaise: { $ref: '#/components/schemas/Paise' }
        mode: { type: string, enum: [cash, upi, card, bank_transfer, cheque] }
        paidOn: { $ref: '#/components/schemas/Date' }
        reference: { type: string, maxLength: 200, nullable: true }
        voidedAt: { type: string, format: date-time, nullable: true }
        voidReason: { type: string, maxLength: 200, default: '' }
        receiptNo: { type: string, readOnly: true, description: Empty for an opening figure. }
        venueId:
          { type: string, format: uuid, readOnly: true, description: The venue that numbered it. }
        isOpening:
          {
            type: boolean,
            readOnly: true,
            description: An imported advance; it stays out of returns.,
          }
        placeOfSupply: { type: string, readOnly: true }
        taxes:
          {
            type: array,
            readOnly: true,
            description: The tax included in the amount.,
            items: { $ref: '#/components/schemas/RateTax' },
          }
        hasPdf: { type: boolean, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        createdBy: { type: string, format: uuid, readOnly: true, description: A member id. }
    RateTax:
      type: object
      required: [gstRatePct, taxablePaise, cgst, sgst, igst]
      properties:
        gstRatePct: { $ref: '#/components/schemas/GstRate' }
        taxablePaise: { type: integer, format: int64 }
        cgst: { type: integer, format: int64 }
        sgst: { type: integer, format: int64 }
        igst: { type: integer, format: int64 }
    Supplier:
      description: The venue as it was when a document was issued.
      type: object
      required: [name, legalName, address, stateCode, chargesGst, termsAndConditions]
      properties:
        name: { type: string }
        legalName: { type: string }
        address: { type: string }
        stateCode: { type: string }
        gstin: { type: string }
        phone: { type: string }
        upiId: { type: string }
        chargesGst: { type: boolean }
        termsAndConditions: { type: string }
    Recipient:
      description: The customer as they were when a document was issued.
      type: object
      required: [name, address, stateCode, phone]
      properties:
        name: { type: string }
        address: { type: string }
        stateCode: { type: string }
        gstin: { type: string }
        phone: { type: string }
    InvoiceLine:
      type: object
      required:
        [
          bookingId,
          kind,
          description,
          hsnSac,
          qty,
          unitPaise,
          gstRatePct,
          grossPaise,
          discountPaise,
          taxablePaise,
          cgst,
          sgst,
          igst,
        ]
      properties:
        bookingId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        description: { type: string }
        hsnSac: { type: string }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPaise: { type: integer, format: int64 }
        gstRatePct: { $ref: '#/components/schemas/GstRate' }
        grossPaise: { type: integer, format: int64 }
        discountPaise: { type: integer, format: int64 }
        taxablePaise: { type: integer, format: int64 }
        cgst: { type: integer, format: int64 }
        sgst: { type: integer, format: int64 }
        igst: { type: integer, format: int64 }
    InvoicedEvent:
      description: A function as it was when its invoice was issued.
      type: object
      required: [bookingId, eventType, date, venueName]
      properties:
        bookingId: { $ref: '#/components/schemas/Id' }
        eventType: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        venueName: { type: string }
    Invoice:
      description: A snapshot that only the server writes.
      type: object
      required:
        [
          id,
          updatedAt,
          bookingId,
          venueId,
          number,
          issuedAt,
          status,
          placeOfSupply,
          supplier,
          recipient,
          events,
          lines,
          discountPaise,
          taxableTotal,
          cgst,
          sgst,
          igst,
          roundOffPaise,
          grandTotal,
          hasPdf,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        bookingId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        number: { type: string }
        issuedAt: { $ref: '#/components/schemas/Timestamp' }
        status: { type: string, enum: [issued, void] }
        voidedAt: { type: string, format: date-time, nullable: true }
        voidReason: { type: string }
        placeOfSupply: { $ref: '#/components/schemas/StateCode' }
        supplier: { $ref: '#/components/schemas/Supplier' }
        recipient: { $ref: '#/components/schemas/Recipient' }
        events: { type: array, items: { $ref: '#/components/schemas/InvoicedEvent' } }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        discountPaise: { type: integer, format: int64 }
        taxableTotal: { type: integer, format: int64 }
        cgst: { type: integer, format: int64 }
        sgst: { type: integer, format: int64 }
        igst: { type: integer, format: int64 }
        roundOffPaise: { type: integer, format: int64 }
        grandTotal: { type: integer, format: int64 }
        hasPdf: { type: boolean }
    CreditNote:
      description: Only the server writes it. Its parties and place of supply are its invoice's.
      type: object
      required:
        [
          id,
          updatedAt,
          invoiceId,
          bookingId,
          venueId,
          number,
          issuedAt,
          reason,
          amountPaise,
          taxes,
          hasPdf,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        number: { type: string }
        issuedAt: { $ref: '#/components/schemas/Timestamp' }
        reason: { type: string }
        amountPaise: { $ref: '#/components/schemas/Paise' }
        taxes: { type: array, items: { $ref: '#/components/schemas/RateTax' } }
        hasPdf: { type: boolean }

    # Tax documents
    InvoiceRequest:
      type: object
      additionalProperties: false
      required: [id, bookingId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        placeOfSupply: { $ref: '#/components/schemas/StateCode' }
        expectedGrandTotal:
          {
            type: integer,
            format: int64,
            minimum: 0,
            maximum: 100000000000,
            description: A different calculated total gets a 409.,
          }
    VoidRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Name' }
    CreditNoteRequest:
      description: '`amountPaise` includes tax, and is split over the rates of the invoice like an advance.'
      type: object
      additionalProperties: false
      required: [id, invoiceId, amountPaise, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        amountPaise: { $ref: '#/components/schemas/Paise' }
        reason: { $ref: '#/components/schemas/Name' }

    # Import
    ImportField:
      type: string
      enum:
        [
          ignore,
          date,
          slot,
          customerName,
          phone,
          venue,
          eventType,
          guests,
          status,
          total,
          advance,
          balance,
          note,
        ]
    ImportColumn:
      type: object
      required: [heading, field, sample]
      properties:
        heading: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        sample: { type: string, description: The column's first value. }
        sheetName:
          description: |
            Present if the first worksheet lacks the column: the first worksheet that has it. Only
            `ignore`, `advance` and `note` may repeat among the columns with the same `sheetName`.
          type: string
    ImportProblem:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            [
              missing_value,
              invalid_value,
              ambiguous_value,
              balance_mismatch,
              too_many_values,
              unknown_slot,
              unknown_venue,
              slot_taken,
              slot_taken_in_file,
            ]
        message: { type: string, description: Technical English; the app translates `code`. }
        field: { $ref: '#/components/schemas/ImportField' }
        value: { type: string, description: The cell's text. }
        conflictingId: { $ref: '#/components/schemas/Id' }
        conflictingRowNumber: { type: integer }
    ImportRow:
      type: object
      required: [rowNumber, status, customerName]
      properties:
        rowNumber: { type: integer }
        sheetName: { type: string, description: Present if the rows come from several worksheets. }
        status: { type: string, enum: [ready, duplicate, clashing, invalid] }
        customerName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        venueId: { $ref: '#/components/schemas/Id' }
        slotIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        totalPaise: { type: integer, format: int64 }
        advancePaise: { type: integer, format: int64 }
        problem: { $ref: '#/components/schemas/ImportProblem' }
    ImportPreview:
      type: object
      required: [columns, rows]
      properties:
        columns:
          description: The first worksheet's columns, then those that only later worksheets have.
          type: array
          items: { $ref: '#/components/schemas/ImportColumn' }
        skippedSheetNames:
          description: The visible worksheets that have rows but no header. Absent if there is none.
          type: array
          items: { type: string }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
    ImportResult:
      type: object
      required: [importedCount, remainingCount]
      properties:
        importedCount: { type: integer }
        remainingCount: { type: integer }
