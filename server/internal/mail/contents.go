package mail

import (
	"fmt"

	"dayward/internal/api"
)

var roleNames = map[api.Role]string{
	api.RoleAdmin:       "an administrator",
	api.RoleClinician:   "a clinician",
	api.RoleCoordinator: "a coordinator",
	api.RoleNurse:       "a nurse",
}

// BuildAccessRequestContent omits the request's note, which is free text and may name a customer.
func BuildAccessRequestContent(clinicName string, request api.AccessRequest) Content {
	return Content{
		Subject: fmt.Sprintf("%s asks for access to %s", request.DisplayName, clinicName),
		Body: fmt.Sprintf("%s (staff ID %s) asks to join %s as %s.\n\nTo approve or reject the request, open Admin in Dayward.\n",
			request.DisplayName, request.GroupwareStaffID, clinicName, roleNames[request.Role]),
	}
}

// BuildDeviceRequestContent is caused by an anonymous caller, so it is deduplicated and omits the label.
func BuildDeviceRequestContent(clinicName string) Content {
	return Content{
		Subject: fmt.Sprintf("A device is waiting for approval at %s", clinicName),
		Body:    "To approve or reject it, open Admin in Dayward. Approve only a code that you can see on one of your clinic's devices.\n",

		IsDeduplicated: true,
	}
}

// BuildApprovalContent tells a requester which role they were granted.
func BuildApprovalContent(clinicName string, role api.Role) Content {
	return Content{
		Subject: fmt.Sprintf("Your access to %s was approved", clinicName),
		Body:    fmt.Sprintf("You can now use Dayward at %s as %s. Sign in with your groupware staff ID.\n", clinicName, roleNames[role]),
	}
}

// BuildRejectionContent tells a requester that they were refused.
func BuildRejectionContent(clinicName string) Content {
	return Content{
		Subject: fmt.Sprintf("Your request for access to %s was rejected", clinicName),
		Body:    "Ask your clinic's administrator why. You can then send a new request in Dayward.\n",
	}
}
