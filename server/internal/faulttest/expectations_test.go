package faulttest_test

import (
	"net/http"

	"dayward/internal/apitest"
)

// anonymous denotes a caller without a token.
const anonymous = "anonymous"

// The callers that an operation may admit.
var (
	administrators = []string{apitest.Admin}
	coordinators   = []string{apitest.Admin, apitest.Coordinator}
	clinicians     = []string{apitest.Admin, apitest.Director, apitest.Clinician}
	clinicalStaff  = []string{apitest.Admin, apitest.Director, apitest.Clinician, apitest.Nurse}
	members        = []string{apitest.Admin, apitest.Director, apitest.Clinician, apitest.Nurse, apitest.Coordinator}
	nonMembers     = []string{apitest.NonMember}
	signedIn       = append([]string{apitest.NonMember}, members...)
	everyone       = append([]string{anonymous}, signedIn...)
)

// expectation is a valid request to an operation, and who may send it. A value that starts with $
// is a placeholder of the fixture, and "$new_room" is an unused ID for a record like "$room".
type expectation struct {
	callers []string
	// parameters holds the path and query parameters, in the syntax of a query string.
	parameters string
	// body is the JSON body, or the JSON part of an upload.
	body string
	// roleRefusal is the answer to a member who is not in callers, if it is not 403 forbidden.
	roleRefusal outcome
	// acceptsRevokedDevice is true if the operation does not check the device.
	acceptsRevokedDevice bool
	// foreignIDOutcomes is, by field path, the answer to another clinic's ID where it is not 404.
	foreignIDOutcomes map[string]outcome
	// ignoredUnknownIDPath is a field whose record may have been deleted, so that only a foreign ID is refused.
	ignoredUnknownIDPath string
}

// emptyResult is the answer to an unknown ID in a filter.
var emptyResult = outcome{status: http.StatusOK}

// expectEmptyResult returns the foreignIDOutcomes of the filters at paths.
func expectEmptyResult(paths ...string) map[string]outcome {
	outcomes := map[string]outcome{}
	for _, path := range paths {
		outcomes[path] = emptyResult
	}
	return outcomes
}

// The properties that a create and an update share.
const (
	appointmentDetails = `"customer_id": "$customer", "staff_id": "$member", "procedure_type": "Peel", "start_at": "$tomorrow_start",
		"duration_min": 30, "memo": "First visit", "override_conflict": false`
	customerDetails = `"name": "Mira Holt", "birth_date": "1990-04-02", "sex": "female", "phone": "555 0100", "memo": "Prefers mornings",
		"alerts": ["Latex"]`
	eventDetails     = `"kind": "clinic_event", "title": "Training", "start_at": "$tomorrow_start", "end_at": "$tomorrow_end", "all_day": false`
	photoDetails     = `"kind": "progress", "body_area": "Cheek", "note": "Week 2", "taken_at": "$now"`
	procedureDetails = `"name": "Peel", "detail": "Two passes", "performed_by": "$member", "performed_at": "$now", "visit_id": "$visit",
		"materials": [{"product": "Acid", "lot": "A1", "expires_on": "$today", "quantity": 1.5, "unit": "ml"}]`
	templateDetails = `"title": "Laser", "blocks": [{"kind": "paragraph", "text": "I agree.", "bold": false,
		"spans": [{"text": "I agree.", "bold": false, "strikethrough": false, "underline": true}]}], "required_checks": ["Read"]`
	visitDetails   = `"room_id": "$room", "staff_id": "$member", "procedure_type": "Peel"`
	deviceIdentity = `"device_code": "$device_code", "device_secret": "$device_secret"`

	customerPage    = "id=$customer&cursor=$uuid_cursor"
	slotConstraints = "duration_min=30&staff_id=$member&customer_id=$customer&excluded_appointment_id=$appointment"
)

// expectations is keyed by operationId.
var expectations = map[string]expectation{
	"requestDeviceRegistration": {callers: everyone, acceptsRevokedDevice: true,
		body: `{"device_code": "$new_device_code", "device_secret": "$device_secret", "label": "iPad", "clinic_code": "$clinic_code"}`},
	"getDeviceRegistration": {callers: everyone, acceptsRevokedDevice: true, parameters: "code=$device_code"},
	"signIn":                {callers: everyone, body: `{"groupware_staff_id": "$login", "password": "$password", ` + deviceIdentity + `}`},
	"refreshSession":        {callers: everyone, body: `{"refresh_token": "$refresh_token", ` + deviceIdentity + `}`},
	"signOut":               {callers: signedIn},
	"getProfile":            {callers: signedIn},
	"verifyPassword":        {callers: signedIn, body: `{"password": "$password"}`},
	"setPin":                {callers: members, body: `{"pin": "135790", "password": "$password"}`},
	"verifyPin":             {callers: members, body: `{"pin": "$pin", "keep_session": false}`},

	"createAccessRequest": {callers: nonMembers, roleRefusal: outcome{http.StatusConflict, "already_member"},
		body: `{"id": "$new_access_request", "role": "nurse", "note": "New hire"}`},
	"getCurrentAccessRequest": {callers: signedIn},
	"listAccessRequests":      {callers: administrators},
	"approveAccessRequest":    {callers: administrators, parameters: "id=$access_request", body: `{"role": "nurse"}`},
	"rejectAccessRequest":     {callers: administrators, parameters: "id=$access_request"},

	"getAdminSummary":    {callers: administrators},
	"listStaff":          {callers: members},
	"listMemberships":    {callers: administrators},
	"setMembershipRole":  {callers: administrators, parameters: "id=$member", body: `{"role": "clinician"}`},
	"revokeMembership":   {callers: administrators, parameters: "id=$member"},
	"resetMembershipPin": {callers: administrators, parameters: "id=$member"},
	"setDirector":        {callers: administrators, body: `{"staff_id": "$member"}`},
	"listDevices":        {callers: administrators},
	"renameDevice":       {callers: administrators, parameters: "id=$device", body: `{"label": "iPad"}`},
	"setDeviceStatus":    {callers: administrators, parameters: "id=$device", body: `{"status": "approved"}`},
	"listAuditEntries": {callers: administrators, parameters: "customer_id=$customer&staff_id=$member&date=$today&cursor=$integer_cursor",
		foreignIDOutcomes: expectEmptyResult("parameters.customer_id", "parameters.staff_id")},

	"listRooms":           {callers: members},
	"createRoom":          {callers: administrators, body: `{"id": "$new_room", "name": "Lounge", "kind": "waiting"}`},
	"updateRoom":          {callers: administrators, parameters: "id=$room", body: `{"name": "Lounge", "kind": "waiting", "archived": false}`},
	"setRoomOrder":        {callers: administrators, body: `{"room_ids": ["$room"]}`},
	"listProcedureTypes":  {callers: members},
	"createProcedureType": {callers: administrators, body: `{"id": "$new_procedure_type", "name": "Laser", "default_duration_min": 45}`},
	"updateProcedureType": {callers: administrators, parameters: "id=$procedure_type", body: `{"name": "Laser", "default_duration_min": 45}`},
	"deleteProcedureType": {callers: administrators, parameters: "id=$procedure_type"},
	"listOpeningHours":    {callers: members},
	"setOpeningHours": {callers: administrators, body: `{
		"intervals": [{"iso_weekday": 2, "opens_at": "10:00", "closes_at": "16:00"}],
		"previous_intervals": [{"iso_weekday": 1, "opens_at": "09:00", "closes_at": "18:00"}]}`},

	"searchCustomers":       {callers: members, parameters: "q=mira"},
	"createCustomer":        {callers: members, body: `{"id": "$new_customer", ` + customerDetails + `}`},
	"getCustomer":           {callers: members, parameters: "id=$customer"},
	"updateCustomer":        {callers: members, parameters: "id=$customer", body: `{` + customerDetails + `}`},
	"listCustomerSummaries": {callers: members, parameters: "ids=$customer", foreignIDOutcomes: expectEmptyResult("parameters.ids")},
	"findDuplicateCustomers": {callers: members, body: `{"id": "$customer", ` + customerDetails + `}`,
		foreignIDOutcomes: expectEmptyResult("body.id")},

	"listAppointments":         {callers: members, parameters: "date=$today"},
	"createAppointment":        {callers: members, body: `{"id": "$new_appointment", ` + appointmentDetails + `}`},
	"getAppointment":           {callers: members, parameters: "id=$appointment"},
	"updateAppointment":        {callers: members, parameters: "id=$appointment", body: `{` + appointmentDetails + `}`},
	"cancelAppointment":        {callers: members, parameters: "id=$appointment", body: `{"reason": "Unwell"}`},
	"listCustomerAppointments": {callers: members, parameters: customerPage},
	"listAffectedAppointments": {callers: members, parameters: "id=$event"},
	"checkAvailability": {callers: members, parameters: "start_at=$tomorrow_start&" + slotConstraints,
		foreignIDOutcomes: expectEmptyResult("parameters.staff_id", "parameters.customer_id", "parameters.excluded_appointment_id")},
	"listAvailableSlots": {callers: members, parameters: "from=$tomorrow_start&" + slotConstraints,
		foreignIDOutcomes: expectEmptyResult("parameters.staff_id", "parameters.customer_id", "parameters.excluded_appointment_id")},
	"listFreeIntervals": {callers: members, parameters: "date=$today&staff_id=$member", foreignIDOutcomes: expectEmptyResult("parameters.staff_id")},
	"listCalendarDays":  {callers: members, parameters: "month=$today&staff_id=$member", foreignIDOutcomes: expectEmptyResult("parameters.staff_id")},

	"listScheduleEvents":  {callers: members, parameters: "from=$today&to=$today"},
	"createScheduleEvent": {callers: administrators, body: `{"id": "$new_event", ` + eventDetails + `}`},
	"getScheduleEvent":    {callers: members, parameters: "id=$event"},
	"updateScheduleEvent": {callers: administrators, parameters: "id=$event", body: `{` + eventDetails + `}`},
	"deleteScheduleEvent": {callers: administrators, parameters: "id=$event"},

	"streamEvents":  {callers: members},
	"getBoard":      {callers: members, parameters: "date=$today"},
	"createWalkIn":  {callers: members, body: `{"id": "$new_visit", "customer_id": "$customer", ` + visitDetails + `}`},
	"getVisit":      {callers: members, parameters: "id=$visit"},
	"updateVisit":   {callers: members, parameters: "id=$visit", body: `{"status": "in_progress", ` + visitDetails + `}`},
	"undoVisitStep": {callers: coordinators, parameters: "id=$visit"},

	"getChartSummary":       {callers: members, parameters: "id=$customer"},
	"recordChartOpening":    {callers: members, parameters: "id=$customer", body: `{"opened_at": "$now"}`},
	"listCustomerVisits":    {callers: members, parameters: "id=$customer&date=$today"},
	"listChartNotes":        {callers: members, parameters: customerPage},
	"createChartNote":       {callers: clinicalStaff, parameters: "id=$customer", body: `{"id": "$new_note", "body": "No redness", "addendum_to_id": "$note"}`},
	"getChartNote":          {callers: members, parameters: "id=$note"},
	"updateChartNote":       {callers: clinicalStaff, parameters: "id=$note", body: `{"body": "No redness"}`},
	"listChartNoteVersions": {callers: members, parameters: "id=$note&cursor=$integer_cursor"},
	"listProcedureRecords":  {callers: members, parameters: customerPage},
	"createProcedureRecord": {callers: clinicalStaff, parameters: "id=$customer", body: `{"id": "$new_procedure_record", ` + procedureDetails + `}`},
	"getProcedureRecord":    {callers: members, parameters: "id=$procedure_record"},
	"updateProcedureRecord": {callers: clinicalStaff, parameters: "id=$procedure_record", body: `{` + procedureDetails + `}`},

	"listPhotos":                  {callers: members, parameters: customerPage + "&kind=progress&date=$today&body_area=Cheek"},
	"getPhotoFilterOptions":       {callers: members, parameters: "id=$customer"},
	"getProcedureAttachments":     {callers: members, parameters: "id=$procedure_record"},
	"downloadProcedureAttachment": {callers: members, parameters: "id=$procedure_record&key=sample.jpg"},
	"uploadPhoto": {callers: members, ignoredUnknownIDPath: "body.procedure_record_id",
		body: `{"id": "$new_photo", "customer_id": "$customer", "photographer_id": "$member", "procedure_record_id": "$procedure_record", ` +
			photoDetails + `}`,
		foreignIDOutcomes: map[string]outcome{"body.photographer_id": {http.StatusForbidden, "unknown_photographer"}}},
	"getPhoto":      {callers: members, parameters: "id=$photo"},
	"updatePhoto":   {callers: members, parameters: "id=$photo", body: `{` + photoDetails + `}`},
	"deletePhoto":   {callers: clinicians, parameters: "id=$photo"},
	"downloadPhoto": {callers: members, parameters: "id=$photo&variant=image"},

	"listConsentTemplates":     {callers: members},
	"createConsentTemplate":    {callers: administrators, body: `{"id": "$new_template", ` + templateDetails + `}`},
	"getConsentTemplate":       {callers: members, parameters: "id=$template"},
	"updateConsentTemplate":    {callers: administrators, parameters: "id=$template", body: `{` + templateDetails + `}`},
	"setConsentTemplateActive": {callers: administrators, parameters: "id=$template", body: `{"active": false}`},
	"startConsent": {callers: members, body: `{"id": "$new_draft", "customer_id": "$customer", "template_id": "$template",
		"procedure_name": "Peel", "guardian": {"name": "Ada Holt", "relationship": "Mother"},
		"latin_spellings": {"customer": "Mira", "guardian": "Ada", "witness": "Dana", "clinic": "Lakeside"}}`},
	"uploadConsentPdf": {callers: members, parameters: "id=$draft",
		body: `{"signed_at": "$now", "checked_items": [0], "strokes": [[[100, 300], [400, 350]]]}`},
	"getConsent":           {callers: members, parameters: "id=$consent"},
	"downloadConsentPdf":   {callers: members, parameters: "id=$consent"},
	"voidConsent":          {callers: clinicians, parameters: "id=$consent", body: `{"reason": "Wrong procedure"}`},
	"listConsentDocuments": {callers: members, parameters: customerPage},
}
