from django.urls import path

from takeboard.api.apple.callback import CALLBACK_URL_NAME, relay_apple_response
from takeboard.api.apple.views import AppleSignInView

urlpatterns = [
    path("auth/apple", AppleSignInView.as_view()),
    path("auth/apple/callback", relay_apple_response, name=CALLBACK_URL_NAME),
]
