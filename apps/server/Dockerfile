FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /toran ./cmd/toran

FROM debian:bookworm-slim
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /toran /usr/local/bin/toran
RUN install -d -o nobody -g nogroup /var/lib/toran
ENV FILES_DIRECTORY=/var/lib/toran
VOLUME /var/lib/toran
USER nobody
EXPOSE 8080
ENTRYPOINT ["toran"]
