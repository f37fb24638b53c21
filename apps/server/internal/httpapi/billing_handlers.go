package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/billing"
)

func (h *handlers) IssueInvoice(c echo.Context) error {
	request, err := decodeJSON[api.InvoiceRequest](c)
	if err != nil {
		return err
	}
	invoice, err := billing.IssueInvoice(c.Request().Context(), h.Engine, getActor(c), request)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, invoice)
}

func (h *handlers) VoidInvoice(c echo.Context, id api.ID) error {
	request, err := decodeJSON[api.VoidRequest](c)
	if err != nil {
		return err
	}
	invoice, err := billing.VoidInvoice(c.Request().Context(), h.Engine, getActor(c), id, request.Reason)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, invoice)
}

func (h *handlers) IssueCreditNote(c echo.Context) error {
	request, err := decodeJSON[api.CreditNoteRequest](c)
	if err != nil {
		return err
	}
	note, err := billing.IssueCreditNote(c.Request().Context(), h.Engine, getActor(c), request)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, note)
}

func (h *handlers) UploadDocument(c echo.Context, id api.ID) error {
	content, err := readBody(c)
	if err != nil {
		return err
	}
	if err := h.getPDFs().Store(c.Request().Context(), getActor(c), id, content); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) DownloadDocument(c echo.Context, id api.ID) error {
	content, err := h.getPDFs().Read(c.Request().Context(), getActor(c), id)
	if err != nil {
		return err
	}
	return sendAttachment(c, id.String()+".pdf", "application/pdf", content)
}

func (h *handlers) getPDFs() billing.PDFs {
	return billing.PDFs{Engine: h.Engine, Files: h.Files}
}

// sendAttachment replies with a download. fileName must not hold a user's text.
func sendAttachment(c echo.Context, fileName, contentType string, content []byte) error {
	c.Response().Header().Set(echo.HeaderContentDisposition, `attachment; filename="`+fileName+`"`)
	return c.Blob(http.StatusOK, contentType, content)
}
