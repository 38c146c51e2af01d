FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /lashfolio ./cmd/lashfolio

# This image provides CA certificates, and a writable /tmp for uploads and exports in progress.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /lashfolio /lashfolio
EXPOSE 8080
ENTRYPOINT ["/lashfolio"]
CMD ["serve"]
