from django.urls import path

from takeboard.api.auth.views import RequestCodeView, SignOutView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify-code", VerifyCodeView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
