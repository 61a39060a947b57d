"""Typed reads and writes on the `/live` WebSocket."""

from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.websockets import WebSocketState

from sayline.live.errors import CloseCode, MalformedMessageError
from sayline.live.frames import AudioFrame, parse_frame
from sayline.live.messages import LiveClientMessage, ServerMessage, StartMessage, StopMessage


class LiveSocket:
    """Writes after a disconnect are dropped, so that received audio is still recognized."""

    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket

    async def receive_message(self) -> StartMessage | StopMessage | AudioFrame | None:
        """Return None when the client has disconnected."""
        event = await self._websocket.receive()
        if event["type"] == "websocket.disconnect":
            return None
        if event.get("bytes") is not None:
            return parse_frame(event["bytes"])
        try:
            return LiveClientMessage.model_validate_json(event["text"]).root
        except ValidationError:
            raise MalformedMessageError("A text message must be start or stop.") from None

    async def send_message(self, message: ServerMessage) -> None:
        if self._is_open():
            with suppress(WebSocketDisconnect):
                await self._websocket.send_text(message.model_dump_json())

    async def close(self, code: CloseCode) -> None:
        if self._is_open():
            with suppress(WebSocketDisconnect):
                await self._websocket.close(code, code.name.lower())

    def _is_open(self) -> bool:
        states = (self._websocket.client_state, self._websocket.application_state)
        return WebSocketState.DISCONNECTED not in states
