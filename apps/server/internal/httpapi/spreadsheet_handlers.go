package httpapi

import (
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/clock"
	"toran/server/internal/export"
	"toran/server/internal/importer"
	"toran/server/internal/spreadsheet"
)

const workbookContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

func (h *handlers) DownloadImportTemplate(c echo.Context) error {
	content, err := importer.BuildTemplate(getActor(c))
	if err != nil {
		return err
	}
	return sendAttachment(c, "Toran-bookings-template.xlsx", workbookContentType, content)
}

func (h *handlers) PreviewImport(c echo.Context, params api.PreviewImportParams) error {
	content, err := readBody(c)
	if err != nil {
		return err
	}
	request := importer.Request{Content: content, VenueID: params.VenueID, Fields: getOrDefault(params.Columns, nil)}
	preview, err := importer.Preview(c.Request().Context(), h.DB, getActor(c), request)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, preview)
}

func (h *handlers) ImportBookings(c echo.Context, params api.ImportBookingsParams) error {
	content, err := readBody(c)
	if err != nil {
		return err
	}
	request := importer.Request{Content: content, VenueID: params.VenueID, Fields: getOrDefault(params.Columns, nil)}
	limit := getOrDefault(params.Limit, spreadsheet.MaxDataRowCount)
	result, err := importer.Import(c.Request().Context(), h.Engine, getActor(c), request, limit)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, result)
}

func (h *handlers) ExportGstr1(c echo.Context, params api.ExportGstr1Params) error {
	content, err := export.BuildGstr1(c.Request().Context(), h.DB, getActor(c), params.Gstin, params.Month)
	if err != nil {
		return err
	}
	return sendAttachment(c, fmt.Sprintf("GSTR1-%s-%s.xlsx", params.Gstin, params.Month), workbookContentType, content)
}

func (h *handlers) ExportAccount(c echo.Context) error {
	content, err := export.BuildAccountWorkbook(c.Request().Context(), h.DB, getActor(c))
	if err != nil {
		return err
	}
	return sendAttachment(c, fmt.Sprintf("Toran-%s.xlsx", clock.GetToday(h.Clock)), workbookContentType, content)
}
