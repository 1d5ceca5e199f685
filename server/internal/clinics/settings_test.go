package clinics_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func createRoom(t *testing.T, admin *apitest.User, id uuid.UUID, name string) *api.CreateRoomResponse {
	return apitest.Must(admin.CreateRoomWithResponse(t.Context(), api.CreateRoomJSONRequestBody{ID: id, Name: name, Kind: api.RoomKindWaiting}))
}

func archiveRoom(t *testing.T, admin *apitest.User, room *api.Room) apitest.Response {
	return apitest.Must(admin.UpdateRoomWithResponse(t.Context(), room.ID, &api.UpdateRoomParams{IfUnmodifiedSince: room.UpdatedAt},
		api.UpdateRoomJSONRequestBody{Name: room.Name, Kind: room.Kind, Archived: true}))
}

func setRoomOrder(t *testing.T, admin *apitest.User, roomIDs ...uuid.UUID) apitest.Response {
	return apitest.Must(admin.SetRoomOrderWithResponse(t.Context(), api.SetRoomOrderJSONRequestBody{RoomIds: roomIDs}))
}

func listRoomNames(t *testing.T, user *apitest.User) (names []string) {
	for _, room := range *apitest.Must(user.ListRoomsWithResponse(t.Context())).JSON200 {
		names = append(names, room.Name)
	}
	return names
}

func createProcedureType(t *testing.T, admin *apitest.User, name string) *api.CreateProcedureTypeResponse {
	return apitest.Must(admin.CreateProcedureTypeWithResponse(t.Context(),
		api.CreateProcedureTypeJSONRequestBody{ID: uuid.New(), Name: name, DefaultDurationMin: 30}))
}

func TestNewRoomFollowsTheOthers(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)

	createRoom(t, admin, uuid.New(), "Reception")
	createRoom(t, admin, uuid.New(), "Lounge")

	assert.Equal(t, []string{"Reception", "Lounge"}, listRoomNames(t, admin))
}

func TestCreateRoomRetryReturnsStoredRow(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	first := createRoom(t, admin, uuid.New(), "Lounge").JSON201

	assert.Equal(t, first, createRoom(t, admin, first.ID, "Lounge").JSON201)
}

func TestRoomNameIsUniqueIgnoringCaseSpacesAndUnicodeForm(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	createRoom(t, admin, uuid.New(), "Caf\u00e9 room")

	apitest.RequireError(t, createRoom(t, admin, uuid.New(), " cafe\u0301  ROOM"), http.StatusConflict, "name_taken")
}

func TestArchivedRoomFreesItsName(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	archiveRoom(t, admin, createRoom(t, admin, uuid.New(), "Lounge").JSON201)

	apitest.RequireStatus(t, createRoom(t, admin, uuid.New(), "Lounge"), http.StatusCreated)
}

func TestOccupiedRoomCannotBeArchived(t *testing.T) {
	t.Parallel()
	for name, visitDate := range map[string]string{"since today": "2027-01-12", "since before midnight": "2027-01-11"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			clinic := apitest.StartClinic(t)
			admin := clinic.SignIn(apitest.Admin)
			room := createRoom(t, admin, uuid.New(), "Recovery").JSON201
			clinic.Exec(`INSERT INTO visits (customer_id, date, status, room_id) VALUES ($1, $2, 'in_progress', $3)`,
				clinic.InsertCustomer("Mira Holt"), visitDate, room.ID)

			apitest.RequireError(t, archiveRoom(t, admin, room), http.StatusConflict, "room_occupied")
		})
	}
}

func TestRoomsAreListedInTheStoredOrder(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, firstID, secondID := clinic.SignIn(apitest.Admin), clinic.InsertRoom("A"), clinic.InsertRoom("B")

	setRoomOrder(t, admin, secondID, firstID)

	assert.Equal(t, []string{"B", "A"}, listRoomNames(t, admin))
}

func TestRoomOrderThatOmitsARoomIsStale(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertRoom("A")

	apitest.RequireError(t, setRoomOrder(t, clinic.SignIn(apitest.Admin), clinic.InsertRoom("B")), http.StatusConflict, "stale")
}

func TestProcedureTypeNameIsUnique(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	createProcedureType(t, admin, "Skin check")

	apitest.RequireError(t, createProcedureType(t, admin, "skin  CHECK "), http.StatusConflict, "name_taken")
}

func TestUpdateProcedureTypeChangesTheDuration(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	stored := createProcedureType(t, admin, "Skin check").JSON201

	response := apitest.Must(admin.UpdateProcedureTypeWithResponse(t.Context(), stored.ID,
		&api.UpdateProcedureTypeParams{IfUnmodifiedSince: stored.UpdatedAt},
		api.UpdateProcedureTypeJSONRequestBody{Name: stored.Name, DefaultDurationMin: 45}))

	assert.Equal(t, 45, response.JSON200.DefaultDurationMin)
}

func TestDeletedProcedureTypeIsNotListed(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)

	apitest.Must(admin.DeleteProcedureTypeWithResponse(t.Context(), createProcedureType(t, admin, "Skin check").JSON201.ID))

	assert.Empty(t, *apitest.Must(admin.ListProcedureTypesWithResponse(t.Context())).JSON200)
}
