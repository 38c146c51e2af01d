package jobs

import (
	"context"
	"fmt"
	"log/slog"
)

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.writeLog(slog.LevelDebug, args) }
func (l asynqLogger) Info(args ...any)  { l.writeLog(slog.LevelInfo, args) }
func (l asynqLogger) Warn(args ...any)  { l.writeLog(slog.LevelWarn, args) }
func (l asynqLogger) Error(args ...any) { l.writeLog(slog.LevelError, args) }
func (l asynqLogger) Fatal(args ...any) { l.writeLog(slog.LevelError, args) }

func (l asynqLogger) writeLog(level slog.Level, args []any) {
	l.logger.Log(context.Background(), level, "job queue", "detail", fmt.Sprint(args...))
}
