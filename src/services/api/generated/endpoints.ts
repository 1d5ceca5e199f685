import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'appointment',
  'customer',
  'visit',
  'schedule_event',
  'audit_entry',
  'opening_hours',
  'clinic',
  'room',
  'procedure_record',
  'consent_document',
  'chart_opening',
  'membership',
  'procedure_type',
  'consent_template',
  'customer_duplicate',
  'device',
  'access_request',
  'chart_note',
  'photo',
  'session',
  'registration',
  'stream',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listAppointments: build.query<
        ListAppointmentsApiResponse,
        ListAppointmentsApiArg
      >({
        query: queryArg => ({
          url: `/appointments`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['appointment', 'customer', 'visit'],
      }),
      createAppointment: build.mutation<
        CreateAppointmentApiResponse,
        CreateAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/appointments`,
          method: 'POST',
          body: queryArg.newAppointment,
        }),
        invalidatesTags: ['appointment'],
      }),
      getAppointment: build.query<
        GetAppointmentApiResponse,
        GetAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['appointment', 'customer', 'visit'],
      }),
      updateAppointment: build.mutation<
        UpdateAppointmentApiResponse,
        UpdateAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.appointmentDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['appointment'],
      }),
      cancelAppointment: build.mutation<
        CancelAppointmentApiResponse,
        CancelAppointmentApiArg
      >({
        query: queryArg => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['appointment'],
      }),
      listCustomerAppointments: build.query<
        ListCustomerAppointmentsApiResponse,
        ListCustomerAppointmentsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/appointments`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['appointment', 'visit'],
      }),
      listAffectedAppointments: build.query<
        ListAffectedAppointmentsApiResponse,
        ListAffectedAppointmentsApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events/${encodeURIComponent(String(queryArg.id))}/appointments`,
        }),
        providesTags: ['appointment', 'schedule_event'],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: queryArg => ({
          url: `/audit-log`,
          params: {
            customer_id: queryArg.customerId,
            staff_id: queryArg.staffId,
            date: queryArg.date,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['audit_entry'],
      }),
      checkAvailability: build.query<
        CheckAvailabilityApiResponse,
        CheckAvailabilityApiArg
      >({
        query: queryArg => ({
          url: `/availability`,
          params: {
            start_at: queryArg.startAt,
            duration_min: queryArg.durationMin,
            staff_id: queryArg.staffId,
            customer_id: queryArg.customerId,
            excluded_appointment_id: queryArg.excludedAppointmentId,
          },
        }),
        providesTags: ['appointment', 'schedule_event', 'opening_hours'],
      }),
      listAvailableSlots: build.query<
        ListAvailableSlotsApiResponse,
        ListAvailableSlotsApiArg
      >({
        query: queryArg => ({
          url: `/available-slots`,
          params: {
            from: queryArg['from'],
            duration_min: queryArg.durationMin,
            staff_id: queryArg.staffId,
            customer_id: queryArg.customerId,
            excluded_appointment_id: queryArg.excludedAppointmentId,
          },
        }),
        providesTags: ['appointment', 'schedule_event', 'opening_hours'],
      }),
      listFreeIntervals: build.query<
        ListFreeIntervalsApiResponse,
        ListFreeIntervalsApiArg
      >({
        query: queryArg => ({
          url: `/free-intervals`,
          params: {
            date: queryArg.date,
            staff_id: queryArg.staffId,
          },
        }),
        providesTags: ['appointment', 'schedule_event', 'opening_hours'],
      }),
      listCalendarDays: build.query<
        ListCalendarDaysApiResponse,
        ListCalendarDaysApiArg
      >({
        query: queryArg => ({
          url: `/calendar-days`,
          params: {
            month: queryArg.month,
            staff_id: queryArg.staffId,
          },
        }),
        providesTags: ['appointment', 'schedule_event', 'clinic'],
      }),
      getChartSummary: build.query<
        GetChartSummaryApiResponse,
        GetChartSummaryApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/chart`,
        }),
        providesTags: [
          'visit',
          'room',
          'appointment',
          'procedure_record',
          'consent_document',
        ],
      }),
      recordChartOpening: build.mutation<
        RecordChartOpeningApiResponse,
        RecordChartOpeningApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/chart-openings`,
          method: 'POST',
          body: queryArg.chartOpening,
        }),
        invalidatesTags: ['chart_opening'],
      }),
      listCustomerVisits: build.query<
        ListCustomerVisitsApiResponse,
        ListCustomerVisitsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/visits`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['visit'],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: () => ({ url: `/staff` }),
        providesTags: ['membership', 'clinic'],
      }),
      listRooms: build.query<ListRoomsApiResponse, ListRoomsApiArg>({
        query: () => ({ url: `/rooms` }),
        providesTags: ['room'],
      }),
      createRoom: build.mutation<CreateRoomApiResponse, CreateRoomApiArg>({
        query: queryArg => ({
          url: `/rooms`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['room'],
      }),
      listProcedureTypes: build.query<
        ListProcedureTypesApiResponse,
        ListProcedureTypesApiArg
      >({
        query: () => ({ url: `/procedure-types` }),
        providesTags: ['procedure_type'],
      }),
      createProcedureType: build.mutation<
        CreateProcedureTypeApiResponse,
        CreateProcedureTypeApiArg
      >({
        query: queryArg => ({
          url: `/procedure-types`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['procedure_type'],
      }),
      listOpeningHours: build.query<
        ListOpeningHoursApiResponse,
        ListOpeningHoursApiArg
      >({
        query: () => ({ url: `/opening-hours` }),
        providesTags: ['opening_hours'],
      }),
      setOpeningHours: build.mutation<
        SetOpeningHoursApiResponse,
        SetOpeningHoursApiArg
      >({
        query: queryArg => ({
          url: `/opening-hours`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['opening_hours'],
      }),
      listConsentTemplates: build.query<
        ListConsentTemplatesApiResponse,
        ListConsentTemplatesApiArg
      >({
        query: () => ({ url: `/consent-templates` }),
        providesTags: ['consent_template'],
      }),
      createConsentTemplate: build.mutation<
        CreateConsentTemplateApiResponse,
        CreateConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/consent-templates`,
          method: 'POST',
          body: queryArg.newConsentTemplate,
        }),
        invalidatesTags: ['consent_template'],
      }),
      getConsentTemplate: build.query<
        GetConsentTemplateApiResponse,
        GetConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/consent-templates/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['consent_template'],
      }),
      updateConsentTemplate: build.mutation<
        UpdateConsentTemplateApiResponse,
        UpdateConsentTemplateApiArg
      >({
        query: queryArg => ({
          url: `/consent-templates/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.consentTemplateDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['consent_template'],
      }),
      setConsentTemplateActive: build.mutation<
        SetConsentTemplateActiveApiResponse,
        SetConsentTemplateActiveApiArg
      >({
        query: queryArg => ({
          url: `/consent-templates/${encodeURIComponent(String(queryArg.id))}/active`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['consent_template'],
      }),
      startConsent: build.mutation<StartConsentApiResponse, StartConsentApiArg>(
        {
          query: queryArg => ({
            url: `/consents`,
            method: 'POST',
            body: queryArg.newConsent,
          }),
          invalidatesTags: ['consent_document'],
        },
      ),
      getConsent: build.query<GetConsentApiResponse, GetConsentApiArg>({
        query: queryArg => ({
          url: `/consents/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['consent_document'],
      }),
      uploadConsentPdf: build.mutation<
        UploadConsentPdfApiResponse,
        UploadConsentPdfApiArg
      >({
        query: queryArg => ({
          url: `/consents/${encodeURIComponent(String(queryArg.id))}/pdf`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['consent_document'],
      }),
      downloadConsentPdf: build.query<
        DownloadConsentPdfApiResponse,
        DownloadConsentPdfApiArg
      >({
        query: queryArg => ({
          url: `/consents/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['consent_document'],
      }),
      voidConsent: build.mutation<VoidConsentApiResponse, VoidConsentApiArg>({
        query: queryArg => ({
          url: `/consents/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['consent_document'],
      }),
      listConsentDocuments: build.query<
        ListConsentDocumentsApiResponse,
        ListConsentDocumentsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/consents`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['consent_document'],
      }),
      searchCustomers: build.query<
        SearchCustomersApiResponse,
        SearchCustomersApiArg
      >({
        query: queryArg => ({
          url: `/customers`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ['customer'],
      }),
      createCustomer: build.mutation<
        CreateCustomerApiResponse,
        CreateCustomerApiArg
      >({
        query: queryArg => ({
          url: `/customers`,
          method: 'POST',
          body: queryArg.newCustomer,
        }),
        invalidatesTags: ['customer'],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['customer'],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.customerDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['customer'],
      }),
      listCustomerSummaries: build.query<
        ListCustomerSummariesApiResponse,
        ListCustomerSummariesApiArg
      >({
        query: queryArg => ({
          url: `/customer-summaries`,
          params: {
            ids: queryArg.ids,
          },
        }),
        providesTags: ['customer'],
      }),
      findDuplicateCustomers: build.mutation<
        FindDuplicateCustomersApiResponse,
        FindDuplicateCustomersApiArg
      >({
        query: queryArg => ({
          url: `/customer-duplicates`,
          method: 'POST',
          body: queryArg.newCustomer,
        }),
        invalidatesTags: ['customer_duplicate'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/devices` }),
        providesTags: ['device'],
      }),
      renameDevice: build.mutation<RenameDeviceApiResponse, RenameDeviceApiArg>(
        {
          query: queryArg => ({
            url: `/devices/${encodeURIComponent(String(queryArg.id))}/label`,
            method: 'PUT',
            body: queryArg.body,
            headers: {
              'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
            },
          }),
          invalidatesTags: ['device'],
        },
      ),
      setDeviceStatus: build.mutation<
        SetDeviceStatusApiResponse,
        SetDeviceStatusApiArg
      >({
        query: queryArg => ({
          url: `/devices/${encodeURIComponent(String(queryArg.id))}/status`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['device'],
      }),
      listAccessRequests: build.query<
        ListAccessRequestsApiResponse,
        ListAccessRequestsApiArg
      >({
        query: () => ({ url: `/access-requests` }),
        providesTags: ['access_request', 'membership'],
      }),
      createAccessRequest: build.mutation<
        CreateAccessRequestApiResponse,
        CreateAccessRequestApiArg
      >({
        query: queryArg => ({
          url: `/access-requests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['access_request'],
      }),
      getCurrentAccessRequest: build.query<
        GetCurrentAccessRequestApiResponse,
        GetCurrentAccessRequestApiArg
      >({
        query: () => ({ url: `/access-requests/current` }),
        providesTags: ['access_request'],
      }),
      approveAccessRequest: build.mutation<
        ApproveAccessRequestApiResponse,
        ApproveAccessRequestApiArg
      >({
        query: queryArg => ({
          url: `/access-requests/${encodeURIComponent(String(queryArg.id))}/approval`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['access_request', 'membership'],
      }),
      rejectAccessRequest: build.mutation<
        RejectAccessRequestApiResponse,
        RejectAccessRequestApiArg
      >({
        query: queryArg => ({
          url: `/access-requests/${encodeURIComponent(String(queryArg.id))}/rejection`,
          method: 'POST',
        }),
        invalidatesTags: ['access_request'],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/memberships` }),
        providesTags: ['membership', 'clinic'],
      }),
      setMembershipRole: build.mutation<
        SetMembershipRoleApiResponse,
        SetMembershipRoleApiArg
      >({
        query: queryArg => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/role`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['membership'],
      }),
      revokeMembership: build.mutation<
        RevokeMembershipApiResponse,
        RevokeMembershipApiArg
      >({
        query: queryArg => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/revocation`,
          method: 'POST',
        }),
        invalidatesTags: ['membership', 'clinic'],
      }),
      resetMembershipPin: build.mutation<
        ResetMembershipPinApiResponse,
        ResetMembershipPinApiArg
      >({
        query: queryArg => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}/pin-reset`,
          method: 'POST',
        }),
        invalidatesTags: ['membership'],
      }),
      setDirector: build.mutation<SetDirectorApiResponse, SetDirectorApiArg>({
        query: queryArg => ({
          url: `/director`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['clinic'],
      }),
      listChartNotes: build.query<
        ListChartNotesApiResponse,
        ListChartNotesApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/notes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['chart_note'],
      }),
      createChartNote: build.mutation<
        CreateChartNoteApiResponse,
        CreateChartNoteApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/notes`,
          method: 'POST',
          body: queryArg.newChartNote,
        }),
        invalidatesTags: ['chart_note'],
      }),
      getChartNote: build.query<GetChartNoteApiResponse, GetChartNoteApiArg>({
        query: queryArg => ({
          url: `/notes/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['chart_note'],
      }),
      updateChartNote: build.mutation<
        UpdateChartNoteApiResponse,
        UpdateChartNoteApiArg
      >({
        query: queryArg => ({
          url: `/notes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.chartNoteDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['chart_note'],
      }),
      listChartNoteVersions: build.query<
        ListChartNoteVersionsApiResponse,
        ListChartNoteVersionsApiArg
      >({
        query: queryArg => ({
          url: `/notes/${encodeURIComponent(String(queryArg.id))}/versions`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['chart_note'],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/photos`,
          params: {
            kind: queryArg.kind,
            date: queryArg.date,
            body_area: queryArg.bodyArea,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['photo'],
      }),
      getPhotoFilterOptions: build.query<
        GetPhotoFilterOptionsApiResponse,
        GetPhotoFilterOptionsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/photo-filters`,
        }),
        providesTags: ['photo'],
      }),
      getProcedureAttachments: build.query<
        GetProcedureAttachmentsApiResponse,
        GetProcedureAttachmentsApiArg
      >({
        query: queryArg => ({
          url: `/procedure-records/${encodeURIComponent(String(queryArg.id))}/attachments`,
        }),
        providesTags: ['photo', 'procedure_record'],
      }),
      downloadProcedureAttachment: build.query<
        DownloadProcedureAttachmentApiResponse,
        DownloadProcedureAttachmentApiArg
      >({
        query: queryArg => ({
          url: `/procedure-records/${encodeURIComponent(String(queryArg.id))}/attachments/content`,
          params: {
            key: queryArg.key,
          },
        }),
        providesTags: ['photo'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: queryArg => ({
          url: `/photos`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['photo'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: queryArg => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['photo'],
      }),
      updatePhoto: build.mutation<UpdatePhotoApiResponse, UpdatePhotoApiArg>({
        query: queryArg => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.photoDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['photo'],
      }),
      deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
        query: queryArg => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['photo'],
      }),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>(
        {
          query: queryArg => ({
            url: `/photos/${encodeURIComponent(String(queryArg.id))}/${encodeURIComponent(String(queryArg.variant))}`,
          }),
          providesTags: ['photo'],
        },
      ),
      setPin: build.mutation<SetPinApiResponse, SetPinApiArg>({
        query: queryArg => ({
          url: `/auth/pin`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['session'],
      }),
      verifyPin: build.mutation<VerifyPinApiResponse, VerifyPinApiArg>({
        query: queryArg => ({
          url: `/auth/pin/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['session'],
      }),
      verifyPassword: build.mutation<
        VerifyPasswordApiResponse,
        VerifyPasswordApiArg
      >({
        query: queryArg => ({
          url: `/auth/password/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['session'],
      }),
      listProcedureRecords: build.query<
        ListProcedureRecordsApiResponse,
        ListProcedureRecordsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/procedures`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['procedure_record'],
      }),
      createProcedureRecord: build.mutation<
        CreateProcedureRecordApiResponse,
        CreateProcedureRecordApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/procedures`,
          method: 'POST',
          body: queryArg.newProcedureRecord,
        }),
        invalidatesTags: ['procedure_record'],
      }),
      getProcedureRecord: build.query<
        GetProcedureRecordApiResponse,
        GetProcedureRecordApiArg
      >({
        query: queryArg => ({
          url: `/procedures/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['procedure_record'],
      }),
      updateProcedureRecord: build.mutation<
        UpdateProcedureRecordApiResponse,
        UpdateProcedureRecordApiArg
      >({
        query: queryArg => ({
          url: `/procedures/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.procedureRecordDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['procedure_record'],
      }),
      listScheduleEvents: build.query<
        ListScheduleEventsApiResponse,
        ListScheduleEventsApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['schedule_event', 'membership'],
      }),
      createScheduleEvent: build.mutation<
        CreateScheduleEventApiResponse,
        CreateScheduleEventApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events`,
          method: 'POST',
          body: queryArg.newScheduleEvent,
        }),
        invalidatesTags: ['schedule_event'],
      }),
      getScheduleEvent: build.query<
        GetScheduleEventApiResponse,
        GetScheduleEventApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['schedule_event'],
      }),
      updateScheduleEvent: build.mutation<
        UpdateScheduleEventApiResponse,
        UpdateScheduleEventApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.scheduleEventDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['schedule_event'],
      }),
      deleteScheduleEvent: build.mutation<
        DeleteScheduleEventApiResponse,
        DeleteScheduleEventApiArg
      >({
        query: queryArg => ({
          url: `/schedule-events/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['schedule_event'],
      }),
      requestDeviceRegistration: build.mutation<
        RequestDeviceRegistrationApiResponse,
        RequestDeviceRegistrationApiArg
      >({
        query: queryArg => ({
          url: `/devices/requests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['registration'],
      }),
      getDeviceRegistration: build.query<
        GetDeviceRegistrationApiResponse,
        GetDeviceRegistrationApiArg
      >({
        query: queryArg => ({
          url: `/devices/${encodeURIComponent(String(queryArg.code))}`,
        }),
        providesTags: ['registration'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['session'],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['session'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['session'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/auth/profile` }),
        providesTags: ['membership', 'clinic'],
      }),
      getAdminSummary: build.query<
        GetAdminSummaryApiResponse,
        GetAdminSummaryApiArg
      >({
        query: () => ({ url: `/admin-summary` }),
        providesTags: [
          'access_request',
          'membership',
          'device',
          'room',
          'opening_hours',
          'consent_template',
        ],
      }),
      updateRoom: build.mutation<UpdateRoomApiResponse, UpdateRoomApiArg>({
        query: queryArg => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['room'],
      }),
      setRoomOrder: build.mutation<SetRoomOrderApiResponse, SetRoomOrderApiArg>(
        {
          query: queryArg => ({
            url: `/room-order`,
            method: 'PUT',
            body: queryArg.body,
          }),
          invalidatesTags: ['room'],
        },
      ),
      updateProcedureType: build.mutation<
        UpdateProcedureTypeApiResponse,
        UpdateProcedureTypeApiArg
      >({
        query: queryArg => ({
          url: `/procedure-types/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['procedure_type'],
      }),
      deleteProcedureType: build.mutation<
        DeleteProcedureTypeApiResponse,
        DeleteProcedureTypeApiArg
      >({
        query: queryArg => ({
          url: `/procedure-types/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['procedure_type'],
      }),
      streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
        query: () => ({ url: `/visits/stream` }),
        providesTags: ['stream'],
      }),
      getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
        query: queryArg => ({
          url: `/board`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['room', 'schedule_event', 'membership', 'clinic'],
      }),
      createWalkIn: build.mutation<CreateWalkInApiResponse, CreateWalkInApiArg>(
        {
          query: queryArg => ({
            url: `/visits`,
            method: 'POST',
            body: queryArg.newWalkIn,
          }),
          invalidatesTags: ['visit'],
        },
      ),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: queryArg => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['visit'],
      }),
      updateVisit: build.mutation<UpdateVisitApiResponse, UpdateVisitApiArg>({
        query: queryArg => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.visitDetails,
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['visit'],
      }),
      undoVisitStep: build.mutation<
        UndoVisitStepApiResponse,
        UndoVisitStepApiArg
      >({
        query: queryArg => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/undo`,
          method: 'POST',
          headers: {
            'If-Unmodified-Since': queryArg['If-Unmodified-Since'],
          },
        }),
        invalidatesTags: ['visit'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAppointmentsApiResponse =
  /** status 200 The appointments, by start time. */ Appointment[];
export type ListAppointmentsApiArg = {
  date: DateParameter;
};
export type CreateAppointmentApiResponse =
  /** status 201 The stored appointment. */ SavedAppointment;
export type CreateAppointmentApiArg = {
  newAppointment: NewAppointment;
};
export type GetAppointmentApiResponse =
  /** status 200 The appointment. */ Appointment;
export type GetAppointmentApiArg = {
  id: string;
};
export type UpdateAppointmentApiResponse =
  /** status 200 The stored appointment. */ SavedAppointment;
export type UpdateAppointmentApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  appointmentDetails: AppointmentDetails;
};
export type CancelAppointmentApiResponse =
  /** status 200 The cancelled appointment. */ Appointment;
export type CancelAppointmentApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    /** At least 2 characters after trimming. */
    reason: string;
  };
};
export type ListCustomerAppointmentsApiResponse =
  /** status 200 One page of appointments. */ {
    items: Appointment[];
    next_cursor: string | null;
  };
export type ListCustomerAppointmentsApiArg = {
  id: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type ListAffectedAppointmentsApiResponse =
  /** status 200 The appointments, by start time. */ Appointment[];
export type ListAffectedAppointmentsApiArg = {
  id: string;
};
export type ListAuditEntriesApiResponse = /** status 200 One page. */ AuditPage;
export type ListAuditEntriesApiArg = {
  customerId?: string;
  staffId?: string;
  date?: DateParameter;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type CheckAvailabilityApiResponse =
  /** status 200 The conflicts and warnings. */ Availability;
export type CheckAvailabilityApiArg = {
  startAt: string;
  durationMin: DurationMinutes;
  staffId?: string;
  customerId?: string;
  /** The appointment being changed, which does not occupy its own time. */
  excludedAppointmentId?: string;
};
export type ListAvailableSlotsApiResponse =
  /** status 200 The start times, in order. */ string[];
export type ListAvailableSlotsApiArg = {
  from: string;
  durationMin: DurationMinutes;
  staffId: string;
  customerId?: string;
  /** The appointment being changed, which does not occupy its own time. */
  excludedAppointmentId?: string;
};
export type ListFreeIntervalsApiResponse =
  /** status 200 The intervals of at least 10 minutes, by start time. */ FreeInterval[];
export type ListFreeIntervalsApiArg = {
  date: DateParameter;
  staffId?: string;
};
export type ListCalendarDaysApiResponse =
  /** status 200 Every day of the month, in order. */ CalendarDay[];
export type ListCalendarDaysApiArg = {
  /** Any date in the month. */
  month: DateParameter;
  /** Counts only this staff member's appointments. */
  staffId?: string;
};
export type GetChartSummaryApiResponse =
  /** status 200 The summary. */ ChartSummary;
export type GetChartSummaryApiArg = {
  id: string;
};
export type RecordChartOpeningApiResponse = unknown;
export type RecordChartOpeningApiArg = {
  id: string;
  chartOpening: ChartOpening;
};
export type ListCustomerVisitsApiResponse =
  /** status 200 The visits, by check-in time. */ ChartVisit[];
export type ListCustomerVisitsApiArg = {
  id: string;
  date: DateParameter;
};
export type ListStaffApiResponse =
  /** status 200 The staff members. */ StaffMember[];
export type ListStaffApiArg = void;
export type ListRoomsApiResponse = /** status 200 The rooms. */ Room[];
export type ListRoomsApiArg = void;
export type CreateRoomApiResponse = /** status 201 The stored room. */ Room;
export type CreateRoomApiArg = {
  body: {
    id: string;
    name: string;
    kind: RoomKind;
  };
};
export type ListProcedureTypesApiResponse =
  /** status 200 The procedure types. */ ProcedureType[];
export type ListProcedureTypesApiArg = void;
export type CreateProcedureTypeApiResponse =
  /** status 201 The stored procedure type. */ ProcedureType;
export type CreateProcedureTypeApiArg = {
  body: {
    id: string;
    name: string;
    default_duration_min: number;
  };
};
export type ListOpeningHoursApiResponse =
  /** status 200 The intervals. */ OpeningInterval[];
export type ListOpeningHoursApiArg = void;
export type SetOpeningHoursApiResponse = unknown;
export type SetOpeningHoursApiArg = {
  body: {
    intervals: OpeningInterval[];
    previous_intervals: OpeningInterval[];
  };
};
export type ListConsentTemplatesApiResponse =
  /** status 200 The templates. */ ConsentTemplate[];
export type ListConsentTemplatesApiArg = void;
export type CreateConsentTemplateApiResponse =
  /** status 201 The stored template. */ ConsentTemplate;
export type CreateConsentTemplateApiArg = {
  newConsentTemplate: NewConsentTemplate;
};
export type GetConsentTemplateApiResponse =
  /** status 200 The template. */ ConsentTemplate;
export type GetConsentTemplateApiArg = {
  id: string;
};
export type UpdateConsentTemplateApiResponse =
  /** status 200 The stored template. */ ConsentTemplate;
export type UpdateConsentTemplateApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  consentTemplateDetails: ConsentTemplateDetails;
};
export type SetConsentTemplateActiveApiResponse =
  /** status 200 The stored template. */ ConsentTemplate;
export type SetConsentTemplateActiveApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    active: boolean;
  };
};
export type StartConsentApiResponse = /** status 201 The draft. */ ConsentDraft;
export type StartConsentApiArg = {
  newConsent: NewConsent;
};
export type GetConsentApiResponse =
  /** status 200 The document. */ ConsentRecord;
export type GetConsentApiArg = {
  id: string;
};
export type UploadConsentPdfApiResponse =
  /** status 200 The signed document. */ ConsentSummary;
export type UploadConsentPdfApiArg = {
  id: string;
  body: {
    signature: ConsentSignature;
    pdf: Blob;
  };
};
export type DownloadConsentPdfApiResponse = /** status 200 The PDF. */ Blob;
export type DownloadConsentPdfApiArg = {
  id: string;
};
export type VoidConsentApiResponse =
  /** status 200 The voided document. */ ConsentSummary;
export type VoidConsentApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    reason: string;
  };
};
export type ListConsentDocumentsApiResponse =
  /** status 200 One page. */ ConsentPage;
export type ListConsentDocumentsApiArg = {
  id: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type SearchCustomersApiResponse =
  /** status 200 Up to 50 matches, exact ones first. */ CustomerSearchResult;
export type SearchCustomersApiArg = {
  q?: string;
};
export type CreateCustomerApiResponse =
  /** status 201 The stored customer. */ Customer;
export type CreateCustomerApiArg = {
  newCustomer: NewCustomer;
};
export type GetCustomerApiResponse = /** status 200 The customer. */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse =
  /** status 200 The stored customer. */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  customerDetails: CustomerDetails;
};
export type ListCustomerSummariesApiResponse =
  /** status 200 The customers, in the order of `ids`. */ CustomerSummary[];
export type ListCustomerSummariesApiArg = {
  /** Up to 50 UUIDs, separated by commas. */
  ids: string;
};
export type FindDuplicateCustomersApiResponse =
  /** status 200 Up to 10 likely duplicates. */ Customer[];
export type FindDuplicateCustomersApiArg = {
  newCustomer: NewCustomer;
};
export type ListDevicesApiResponse = /** status 200 The devices. */ Device[];
export type ListDevicesApiArg = void;
export type RenameDeviceApiResponse =
  /** status 200 The stored device. */ Device;
export type RenameDeviceApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    label: string;
  };
};
export type SetDeviceStatusApiResponse = unknown;
export type SetDeviceStatusApiArg = {
  id: string;
  body: {
    status: 'approved' | 'rejected' | 'revoked';
  };
};
export type ListAccessRequestsApiResponse =
  /** status 200 The requests. */ AccessRequest[];
export type ListAccessRequestsApiArg = void;
export type CreateAccessRequestApiResponse =
  /** status 201 The stored request. */ AccessRequest;
export type CreateAccessRequestApiArg = {
  body: {
    id: string;
    role: Role;
    note: string;
  };
};
export type GetCurrentAccessRequestApiResponse =
  /** status 200 Null without a request, or if the membership that it granted was revoked. */ {
    access_request: AccessRequest | null;
  };
export type GetCurrentAccessRequestApiArg = void;
export type ApproveAccessRequestApiResponse = unknown;
export type ApproveAccessRequestApiArg = {
  id: string;
  body: {
    role: Role;
  };
};
export type RejectAccessRequestApiResponse = unknown;
export type RejectAccessRequestApiArg = {
  id: string;
};
export type ListMembershipsApiResponse =
  /** status 200 The memberships. */ Membership[];
export type ListMembershipsApiArg = void;
export type SetMembershipRoleApiResponse = unknown;
export type SetMembershipRoleApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    role: Role;
  };
};
export type RevokeMembershipApiResponse = unknown;
export type RevokeMembershipApiArg = {
  id: string;
};
export type ResetMembershipPinApiResponse = unknown;
export type ResetMembershipPinApiArg = {
  id: string;
};
export type SetDirectorApiResponse = unknown;
export type SetDirectorApiArg = {
  body: {
    staff_id: string;
  };
};
export type ListChartNotesApiResponse =
  /** status 200 One page of notes. */ ChartNotePage;
export type ListChartNotesApiArg = {
  id: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type CreateChartNoteApiResponse =
  /** status 201 The stored note. */ ChartNote;
export type CreateChartNoteApiArg = {
  id: string;
  newChartNote: NewChartNote;
};
export type GetChartNoteApiResponse = /** status 200 The note. */ ChartNote;
export type GetChartNoteApiArg = {
  id: string;
};
export type UpdateChartNoteApiResponse =
  /** status 200 The stored note. */ ChartNote;
export type UpdateChartNoteApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  chartNoteDetails: ChartNoteDetails;
};
export type ListChartNoteVersionsApiResponse =
  /** status 200 One page of versions. */ ChartNoteVersionPage;
export type ListChartNoteVersionsApiArg = {
  id: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type ListPhotosApiResponse = /** status 200 One page. */ PhotoPage;
export type ListPhotosApiArg = {
  id: string;
  kind?: PhotoKind;
  date?: DateParameter;
  /** Matches regardless of case and spacing. */
  bodyArea?: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type GetPhotoFilterOptionsApiResponse =
  /** status 200 Dates newest first, and body areas by name. */ PhotoFilterOptions;
export type GetPhotoFilterOptionsApiArg = {
  id: string;
};
export type GetProcedureAttachmentsApiResponse =
  /** status 200 The attachments. */ ProcedureAttachments;
export type GetProcedureAttachmentsApiArg = {
  id: string;
};
export type DownloadProcedureAttachmentApiResponse =
  /** status 200 A JPEG or PNG of up to 10 MiB. */ Blob;
export type DownloadProcedureAttachmentApiArg = {
  id: string;
  key: string;
};
export type UploadPhotoApiResponse = /** status 201 The stored photo. */ Photo;
export type UploadPhotoApiArg = {
  body: {
    details: NewPhoto;
    /** A JPEG of up to 10 MiB and 4096 px on each edge. */
    image: Blob;
    /** A JPEG of up to 1 MiB and 800 px on each edge. */
    thumbnail: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 The photo. */ Photo;
export type GetPhotoApiArg = {
  id: string;
};
export type UpdatePhotoApiResponse = /** status 200 The stored photo. */ Photo;
export type UpdatePhotoApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  photoDetails: PhotoDetails;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  id: string;
};
export type DownloadPhotoApiResponse = /** status 200 The object. */ Blob;
export type DownloadPhotoApiArg = {
  id: string;
  variant: PhotoVariant;
};
export type SetPinApiResponse = unknown;
export type SetPinApiArg = {
  body: {
    pin: Pin;
    password?: string;
  };
};
export type VerifyPinApiResponse = /** status 200 The outcome. */ {
  is_correct: boolean;
  remaining_attempt_count: number;
};
export type VerifyPinApiArg = {
  body: {
    pin: Pin;
    /** For signing mode. The session stays, but accepts no PIN until `verifyPassword` succeeds. */
    keep_session?: boolean;
  };
};
export type VerifyPasswordApiResponse = unknown;
export type VerifyPasswordApiArg = {
  body: {
    password: string;
  };
};
export type ListProcedureRecordsApiResponse =
  /** status 200 One page of records. */ ProcedureRecordPage;
export type ListProcedureRecordsApiArg = {
  id: string;
  /** The previous page's `next_cursor`. Absent for the first page. */
  cursor?: string;
};
export type CreateProcedureRecordApiResponse =
  /** status 201 The stored record. */ ProcedureRecord;
export type CreateProcedureRecordApiArg = {
  id: string;
  newProcedureRecord: NewProcedureRecord;
};
export type GetProcedureRecordApiResponse =
  /** status 200 The record. */ ProcedureRecord;
export type GetProcedureRecordApiArg = {
  id: string;
};
export type UpdateProcedureRecordApiResponse =
  /** status 200 The stored record. */ ProcedureRecord;
export type UpdateProcedureRecordApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  procedureRecordDetails: ProcedureRecordDetails;
};
export type ListScheduleEventsApiResponse =
  /** status 200 The events, by start time. */ ScheduleEvent[];
export type ListScheduleEventsApiArg = {
  from: DateParameter;
  to: DateParameter;
};
export type CreateScheduleEventApiResponse =
  /** status 201 The stored event. */ ScheduleEvent;
export type CreateScheduleEventApiArg = {
  newScheduleEvent: NewScheduleEvent;
};
export type GetScheduleEventApiResponse =
  /** status 200 The stored event. */ ScheduleEvent;
export type GetScheduleEventApiArg = {
  id: string;
};
export type UpdateScheduleEventApiResponse =
  /** status 200 The stored event. */ ScheduleEvent;
export type UpdateScheduleEventApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  scheduleEventDetails: ScheduleEventDetails;
};
export type DeleteScheduleEventApiResponse = unknown;
export type DeleteScheduleEventApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
};
export type RequestDeviceRegistrationApiResponse =
  /** status 200 The registration. */ DeviceRegistration;
export type RequestDeviceRegistrationApiArg = {
  body: {
    device_code: DeviceCode;
    device_secret: DeviceSecret;
    label: string;
    clinic_code?: string;
  };
};
export type GetDeviceRegistrationApiResponse =
  /** status 200 The registration. */ DeviceRegistration;
export type GetDeviceRegistrationApiArg = {
  code: DeviceCode;
};
export type SignInApiResponse = /** status 200 The new session. */ SignInResult;
export type SignInApiArg = {
  body: {
    groupware_staff_id: string;
    password: string;
    device_code: DeviceCode;
    device_secret: DeviceSecret;
  };
};
export type RefreshSessionApiResponse =
  /** status 200 An access token that is valid for 15 minutes. */ {
    access_token: string;
  };
export type RefreshSessionApiArg = {
  body: {
    refresh_token: string;
    device_code: DeviceCode;
    device_secret: DeviceSecret;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 The profile. */ Profile;
export type GetProfileApiArg = void;
export type GetAdminSummaryApiResponse =
  /** status 200 The summary. */ AdminSummary;
export type GetAdminSummaryApiArg = void;
export type UpdateRoomApiResponse = /** status 200 The stored room. */ Room;
export type UpdateRoomApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    name: string;
    kind: RoomKind;
    archived: boolean;
  };
};
export type SetRoomOrderApiResponse = unknown;
export type SetRoomOrderApiArg = {
  body: {
    room_ids: string[];
  };
};
export type UpdateProcedureTypeApiResponse =
  /** status 200 The stored procedure type. */ ProcedureType;
export type UpdateProcedureTypeApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  body: {
    name: string;
    default_duration_min: number;
  };
};
export type DeleteProcedureTypeApiResponse = unknown;
export type DeleteProcedureTypeApiArg = {
  id: string;
};
export type StreamEventsApiResponse = unknown;
export type StreamEventsApiArg = void;
export type GetBoardApiResponse = /** status 200 The board. */ Board;
export type GetBoardApiArg = {
  date: DateParameter;
};
export type CreateWalkInApiResponse =
  /** status 201 The waiting visit. */ Visit;
export type CreateWalkInApiArg = {
  newWalkIn: NewWalkIn;
};
export type GetVisitApiResponse = /** status 200 The visit. */ Visit;
export type GetVisitApiArg = {
  id: string;
};
export type UpdateVisitApiResponse = /** status 200 The stored visit. */ Visit;
export type UpdateVisitApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
  visitDetails: VisitDetails;
};
export type UndoVisitStepApiResponse =
  /** status 200 The result has no `visit` if the visit was deleted. */ {
    visit?: Visit;
  };
export type UndoVisitStepApiArg = {
  id: string;
  /** The row's `updated_at`, exactly as read. Unequal gives 409 `stale`; absent gives 428. */
  'If-Unmodified-Since': string;
};
export type CustomerSummary = {
  id: string;
  chart_no: string;
  name: string;
  birth_date: string | null;
  phone: string;
};
export type AppointmentStatus = 'booked' | 'cancelled' | 'no_show' | 'arrived';
export type VisitStatus = 'expected' | 'waiting' | 'in_progress' | 'discharged';
export type Appointment = {
  id: string;
  customer: CustomerSummary;
  staff_id: string;
  staff_name: string;
  procedure_type: string;
  start_at: string;
  /** Exclusive. */
  end_at: string;
  duration_min: number;
  status: AppointmentStatus;
  visit_status: VisitStatus | null;
  cancel_reason: string;
  memo: string;
  override_conflict: boolean;
  /** Null unless the appointment is booked. */
  editable_until: string | null;
  updated_at: string;
};
export type ScheduleEventKind =
  'clinic_event' | 'director_absence' | 'personal';
export type ScheduleEvent = {
  id: string;
  owner_staff_id: string | null;
  owner_name: string | null;
  kind: ScheduleEventKind;
  title: string;
  start_at: string;
  /** Exclusive. */
  end_at: string;
  all_day: boolean;
  updated_at: string;
};
export type Error = {
  /** Stable and machine-readable. Each operation describes its own codes. */
  code: string;
  message: string;
  /** Maps a field's dotted path to the rule that it failed. */
  field_errors?: {
    [key: string]: string;
  };
  revoked_scope?: 'device' | 'membership';
  conflicts?: ScheduleEvent[];
};
export type DateParameter = string;
export type Overlap = {
  kind: 'staff_appointment' | 'customer_appointment' | 'personal_event';
  id: string;
  staff_name: string;
  /** The customer's name or the event's title. */
  title: string;
  start_at: string;
  end_at: string;
  all_day: boolean;
};
export type SavedAppointment = {
  appointment: Appointment;
  overlaps: Overlap[];
};
export type DurationMinutes = number;
export type AppointmentDetails = {
  customer_id: string;
  staff_id: string;
  procedure_type: string;
  start_at: string;
  duration_min: DurationMinutes;
  memo: string;
  override_conflict: boolean;
};
export type NewAppointment = AppointmentDetails & {
  id: string;
};
export type AuditEntry = {
  id: number;
  occurred_at: string;
  source: 'app' | 'job' | 'cli' | 'desktop';
  action: 'insert' | 'update' | 'delete' | 'read' | 'export';
  entity: string;
  /** The current name of a staff member, device, room, procedure type or template. */
  entity_name: string | null;
  changed_columns: string[];
  staff_name: string | null;
  device_label: string | null;
  customer_name: string | null;
};
export type AuditPage = {
  items: AuditEntry[];
  next_cursor: string | null;
};
export type Availability = {
  conflicts: ScheduleEvent[];
  overlaps: Overlap[];
  /** False for a clinic without any opening hours. */
  is_outside_opening_hours: boolean;
};
export type FreeInterval = {
  staff_id: string;
  start_at: string;
  end_at: string;
};
export type CalendarDay = {
  date: string;
  /** Appointments that start on this date, except cancelled ones. */
  appointment_count: number;
  has_director_absence: boolean;
  clinic_event_titles: string[];
};
export type ChartVisit = {
  id: string;
  date: string;
  status: VisitStatus;
  room_name: string | null;
  procedure_type: string | null;
  checked_in_at: string | null;
};
export type ChartEvent = {
  name: string;
  occurs_at: string;
};
export type ChartSummary = {
  visit: ChartVisit | null;
  next_appointment: ChartEvent | null;
  last_procedure: ChartEvent | null;
  last_consent: ChartEvent | null;
};
export type ChartOpening = {
  opened_at: string;
};
export type Role = 'admin' | 'clinician' | 'coordinator' | 'nurse';
export type StaffMember = {
  id: string;
  display_name: string;
  role: Role;
  is_director: boolean;
  /** The membership's. */
  updated_at: string;
};
export type RoomKind =
  'reception' | 'waiting' | 'consult' | 'treatment' | 'recovery';
export type Room = {
  id: string;
  name: string;
  kind: RoomKind;
  sort: number;
  archived: boolean;
  updated_at: string;
};
export type ProcedureType = {
  id: string;
  name: string;
  default_duration_min: number;
  updated_at: string;
};
export type OpeningInterval = {
  /** 1 is Monday. */
  iso_weekday: number;
  opens_at: string;
  closes_at: string;
};
export type ConsentBlockKind = 'heading' | 'paragraph' | 'list_item';
export type ConsentSpan = {
  text: string;
  bold: boolean;
  underline: boolean;
  strikethrough: boolean;
};
export type ConsentBlock = {
  kind: ConsentBlockKind;
  /** Plain text that may hold line feeds. */
  text: string;
  /** Applies to all of the text. */
  bold: boolean;
  /** All of `text` in order. Absent if `bold` is the block's only format. */
  spans?: ConsentSpan[];
};
export type ConsentTemplate = {
  id: string;
  title: string;
  blocks: ConsentBlock[];
  /** True if the HTML is nested too deeply to tell which text is struck through. `blocks` is then empty. */
  unreadable?: boolean;
  required_checks: string[];
  version: number;
  active: boolean;
  updated_at: string;
};
export type ConsentTemplateDetails = {
  title: string;
  blocks: {
    kind: ConsentBlockKind;
    text: string;
    bold: boolean;
    /** Their texts must concatenate to `text`. */
    spans?: {
      text: string;
      bold: boolean;
      underline: boolean;
      strikethrough: boolean;
    }[];
  }[];
  required_checks: string[];
};
export type NewConsentTemplate = ConsentTemplateDetails & {
  id: string;
};
export type ConsentGuardian = {
  name: string;
  relationship: string;
};
export type LatinSpellings = {
  customer?: string;
  guardian?: string;
  witness?: string;
  clinic?: string;
};
export type ConsentSnapshot = {
  title: string;
  blocks: ConsentBlock[];
  required_checks: string[];
  template_version: number;
  clinic_name: string;
  timezone: string;
  customer_name: string;
  chart_no: string;
  procedure_name: string;
  witness_name: string;
  guardian?: ConsentGuardian;
  latin_spellings: LatinSpellings;
};
export type ConsentDraft = {
  id: string;
  customer_id: string;
  witness_staff_id: string;
  snapshot: ConsentSnapshot;
};
export type NewConsent = {
  id: string;
  customer_id: string;
  template_id: string;
  procedure_name: string;
  guardian?: ConsentGuardian;
  latin_spellings: LatinSpellings;
};
export type ConsentSummary = {
  id: string;
  title: string;
  procedure_name: string;
  template_version: number;
  status: 'signed' | 'voided';
  signed_at: string | null;
  witness_name: string;
  void_reason: string | null;
  voided_at: string | null;
  voided_by_name: string | null;
  updated_at: string;
};
export type SignatureStrokes = number[][][];
export type ConsentSignature = {
  /** The time printed in the PDF. */
  signed_at: string;
  /** Indexes into the snapshot's `required_checks`. */
  checked_items: number[];
  strokes: SignatureStrokes;
};
export type ConsentRecord = {
  summary: ConsentSummary;
  snapshot?: ConsentSnapshot;
  signature?: ConsentSignature;
};
export type ConsentPage = {
  items: ConsentSummary[];
  next_cursor: string | null;
};
export type CustomerSearchResult = {
  customers: CustomerSummary[];
  /** More customers match; a longer `q` narrows them. */
  has_more: boolean;
};
export type Sex = 'female' | 'male' | 'other' | 'unknown';
export type Customer = {
  id: string;
  chart_no: string;
  name: string;
  birth_date: string | null;
  sex: Sex;
  phone: string;
  memo: string;
  alerts: string[] | null;
  external_id: string | null;
  updated_at: string;
};
export type CustomerDetails = {
  name: string;
  /** A future date gives 422. */
  birth_date: string | null;
  sex: Sex;
  phone: string;
  memo: string;
  /** Null means not asked; an empty array means none known. */
  alerts: string[] | null;
};
export type NewCustomer = CustomerDetails & {
  id: string;
};
export type DeviceStatus = 'pending' | 'approved' | 'rejected' | 'revoked';
export type Device = {
  id: string;
  device_code: string;
  label: string;
  status: DeviceStatus;
  requested_at: string;
  /** The latest sign-in or token refresh, which an open app makes every 15 minutes. */
  last_seen_at: string | null;
  is_current: boolean;
  updated_at: string;
};
export type AccessRequest = {
  id: string;
  groupware_staff_id: string;
  display_name: string;
  role: Role;
  note: string;
  status: 'pending' | 'approved' | 'rejected';
  requested_at: string;
};
export type Membership = {
  /** The staff ID. */
  id: string;
  groupware_staff_id: string;
  display_name: string;
  role: Role;
  is_active: boolean;
  is_director: boolean;
  has_pin: boolean;
  updated_at: string;
};
export type ChartNoteReference = {
  id: string;
  author_name: string;
  created_at: string;
};
export type ChartNote = {
  id: string;
  author_id: string;
  author_name: string;
  body: string;
  addendum_to: ChartNoteReference | null;
  addendum_count: number;
  created_at: string;
  edited_at: string | null;
  /** Exclusive. Applies to the author only. */
  editable_until: string;
  updated_at: string;
};
export type ChartNotePage = {
  items: ChartNote[];
  next_cursor: string | null;
};
export type NewChartNote = {
  id: string;
  body: string;
  addendum_to_id: string | null;
};
export type ChartNoteDetails = {
  body: string;
};
export type ChartNoteVersion = {
  id: number;
  body: string;
  written_at: string;
};
export type ChartNoteVersionPage = {
  items: ChartNoteVersion[];
  next_cursor: string | null;
};
export type PhotoKind = 'procedure' | 'progress';
export type Photo = {
  id: string;
  customer_id: string;
  kind: PhotoKind;
  body_area: string;
  note: string;
  taken_at: string;
  /** The date of `taken_at` in the clinic's time zone. */
  taken_on: string;
  object_key: string;
  thumb_key: string;
  /** The photographer. */
  uploaded_by: string;
  photographer_name: string;
  can_delete: boolean;
  updated_at: string;
};
export type PhotoPage = {
  items: Photo[];
  next_cursor: string | null;
};
export type PhotoFilterOptions = {
  photo_count: number;
  dates: string[];
  body_areas: string[];
};
export type ProcedureAttachments = {
  photos: Photo[];
  /** Keys without a photo record, which the desktop program attached. */
  other_keys: string[];
};
export type PhotoDetails = {
  kind: PhotoKind;
  body_area: string;
  note: string;
  /** A future time is stored as the current time. */
  taken_at: string;
};
export type NewPhoto = PhotoDetails & {
  id: string;
  customer_id: string;
  /** A staff member who has had a session on the requesting device. */
  photographer_id: string;
  /** Attaches the photo. The photographer needs `write_clinical_records`. */
  procedure_record_id?: string;
};
export type PhotoVariant = 'image' | 'thumbnail';
export type Pin = string;
export type Material = {
  product: string;
  lot: string;
  expires_on: string | null;
  quantity: number;
  unit: string;
};
export type ProcedureRecord = {
  id: string;
  name: string;
  detail: string;
  performed_by: string;
  performer_name: string;
  performed_at: string;
  visit_id: string | null;
  visit_date: string | null;
  materials: Material[];
  updated_at: string;
};
export type ProcedureRecordPage = {
  items: ProcedureRecord[];
  next_cursor: string | null;
};
export type MaterialDetails = {
  product: string;
  lot: string;
  expires_on: string | null;
  quantity: number;
  unit: string;
};
export type ProcedureRecordDetails = {
  name: string;
  detail: string;
  performed_by: string;
  performed_at: string;
  visit_id: string | null;
  materials: MaterialDetails[];
};
export type NewProcedureRecord = ProcedureRecordDetails & {
  id: string;
};
export type ScheduleEventDetails = {
  kind: ScheduleEventKind;
  title: string;
  start_at: string;
  /** Exclusive, and after `start_at`. */
  end_at: string;
  /** Extends the period to whole days in the clinic's time zone. */
  all_day: boolean;
};
export type NewScheduleEvent = ScheduleEventDetails & {
  id: string;
};
export type DeviceRegistration = {
  status: DeviceStatus;
  clinic_name: string;
};
export type DeviceCode = string;
export type DeviceSecret = string;
export type Permission =
  | 'administer'
  | 'undo_visit_step'
  | 'write_clinical_records'
  | 'void_consent'
  | 'delete_any_photo'
  | 'edit_clinic_events'
  | 'edit_director_absences';
export type Clinic = {
  id: string;
  name: string;
  /** An IANA time zone name. */
  timezone: string;
};
export type Profile = {
  staff_id: string;
  groupware_staff_id: string;
  display_name: string;
  /** Null without an active membership. */
  role: Role | null;
  permissions: Permission[];
  has_pin: boolean;
  clinic: Clinic;
};
export type SignInResult = {
  access_token: string;
  refresh_token: string;
  membership: 'active' | 'none';
  profile: Profile;
};
export type AdminSummary = {
  clinic_code: string;
  pending_access_request_count: number;
  pending_device_count: number;
  has_rooms: boolean;
  has_opening_hours: boolean;
  has_consent_template: boolean;
};
export type Visit = {
  id: string;
  /** The greatest `updated_at` of the visit, appointment and customer, in epoch microseconds. */
  version: number;
  updated_at: string;
  date: string;
  status: VisitStatus;
  room_id: string | null;
  staff_id: string | null;
  staff_name: string | null;
  procedure_type: string;
  customer_id: string;
  customer_name: string;
  birth_date: string | null;
  alerts: string[];
  appointment_id: string | null;
  is_appointment_cancelled: boolean;
  start_at: string | null;
  checked_in_at: string | null;
  started_at: string | null;
  discharged_at: string | null;
  /** The status that an undo restores. For an expected visit it is expected. */
  previous_status: VisitStatus;
  previous_room_id: string | null;
};
export type StreamEvent = {
  type:
    | 'resync'
    | 'heartbeat'
    | 'entity.changed'
    | 'visit.updated'
    | 'visit.removed';
  /** The changed row's entity name, which is also the tag of the operations that read it. */
  entity?: string;
  id?: string;
  visit?: Visit;
};
export type Board = {
  /** The clinic's current date. */
  today: string;
  /** The date's visits. For today, also those from earlier dates that are still in the building. */
  visits: Visit[];
  rooms: Room[];
  events: ScheduleEvent[];
};
export type NewWalkIn = {
  id: string;
  customer_id: string;
  staff_id: string | null;
  room_id: string | null;
  procedure_type: string;
};
export type VisitDetails = {
  status: VisitStatus;
  /** Ignored unless status is waiting or in_progress. */
  room_id: string | null;
  /** Null means the appointment's staff member, or any clinician for a walk-in. */
  staff_id: string | null;
  /** Unchanged if omitted. */
  procedure_type?: string;
};
export const {
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useCancelAppointmentMutation,
  useListCustomerAppointmentsQuery,
  useLazyListCustomerAppointmentsQuery,
  useListAffectedAppointmentsQuery,
  useLazyListAffectedAppointmentsQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useCheckAvailabilityQuery,
  useLazyCheckAvailabilityQuery,
  useListAvailableSlotsQuery,
  useLazyListAvailableSlotsQuery,
  useListFreeIntervalsQuery,
  useLazyListFreeIntervalsQuery,
  useListCalendarDaysQuery,
  useLazyListCalendarDaysQuery,
  useGetChartSummaryQuery,
  useLazyGetChartSummaryQuery,
  useRecordChartOpeningMutation,
  useListCustomerVisitsQuery,
  useLazyListCustomerVisitsQuery,
  useListStaffQuery,
  useLazyListStaffQuery,
  useListRoomsQuery,
  useLazyListRoomsQuery,
  useCreateRoomMutation,
  useListProcedureTypesQuery,
  useLazyListProcedureTypesQuery,
  useCreateProcedureTypeMutation,
  useListOpeningHoursQuery,
  useLazyListOpeningHoursQuery,
  useSetOpeningHoursMutation,
  useListConsentTemplatesQuery,
  useLazyListConsentTemplatesQuery,
  useCreateConsentTemplateMutation,
  useGetConsentTemplateQuery,
  useLazyGetConsentTemplateQuery,
  useUpdateConsentTemplateMutation,
  useSetConsentTemplateActiveMutation,
  useStartConsentMutation,
  useGetConsentQuery,
  useLazyGetConsentQuery,
  useUploadConsentPdfMutation,
  useDownloadConsentPdfQuery,
  useLazyDownloadConsentPdfQuery,
  useVoidConsentMutation,
  useListConsentDocumentsQuery,
  useLazyListConsentDocumentsQuery,
  useSearchCustomersQuery,
  useLazySearchCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useUpdateCustomerMutation,
  useListCustomerSummariesQuery,
  useLazyListCustomerSummariesQuery,
  useFindDuplicateCustomersMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useRenameDeviceMutation,
  useSetDeviceStatusMutation,
  useListAccessRequestsQuery,
  useLazyListAccessRequestsQuery,
  useCreateAccessRequestMutation,
  useGetCurrentAccessRequestQuery,
  useLazyGetCurrentAccessRequestQuery,
  useApproveAccessRequestMutation,
  useRejectAccessRequestMutation,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useSetMembershipRoleMutation,
  useRevokeMembershipMutation,
  useResetMembershipPinMutation,
  useSetDirectorMutation,
  useListChartNotesQuery,
  useLazyListChartNotesQuery,
  useCreateChartNoteMutation,
  useGetChartNoteQuery,
  useLazyGetChartNoteQuery,
  useUpdateChartNoteMutation,
  useListChartNoteVersionsQuery,
  useLazyListChartNoteVersionsQuery,
  useListPhotosQuery,
  useLazyListPhotosQuery,
  useGetPhotoFilterOptionsQuery,
  useLazyGetPhotoFilterOptionsQuery,
  useGetProcedureAttachmentsQuery,
  useLazyGetProcedureAttachmentsQuery,
  useDownloadProcedureAttachmentQuery,
  useLazyDownloadProcedureAttachmentQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useUpdatePhotoMutation,
  useDeletePhotoMutation,
  useDownloadPhotoQuery,
  useLazyDownloadPhotoQuery,
  useSetPinMutation,
  useVerifyPinMutation,
  useVerifyPasswordMutation,
  useListProcedureRecordsQuery,
  useLazyListProcedureRecordsQuery,
  useCreateProcedureRecordMutation,
  useGetProcedureRecordQuery,
  useLazyGetProcedureRecordQuery,
  useUpdateProcedureRecordMutation,
  useListScheduleEventsQuery,
  useLazyListScheduleEventsQuery,
  useCreateScheduleEventMutation,
  useGetScheduleEventQuery,
  useLazyGetScheduleEventQuery,
  useUpdateScheduleEventMutation,
  useDeleteScheduleEventMutation,
  useRequestDeviceRegistrationMutation,
  useGetDeviceRegistrationQuery,
  useLazyGetDeviceRegistrationQuery,
  useSignInMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useGetAdminSummaryQuery,
  useLazyGetAdminSummaryQuery,
  useUpdateRoomMutation,
  useSetRoomOrderMutation,
  useUpdateProcedureTypeMutation,
  useDeleteProcedureTypeMutation,
  useStreamEventsQuery,
  useLazyStreamEventsQuery,
  useGetBoardQuery,
  useLazyGetBoardQuery,
  useCreateWalkInMutation,
  useGetVisitQuery,
  useLazyGetVisitQuery,
  useUpdateVisitMutation,
  useUndoVisitStepMutation,
} = injectedRtkApi;
