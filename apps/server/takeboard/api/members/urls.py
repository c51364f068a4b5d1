from django.urls import path

from takeboard.api.members import views

urlpatterns = [
    path("projects/<uuid:project_id>/members/<uuid:membership_id>", views.MemberView.as_view()),
    path("projects/<uuid:project_id>/invites", views.SentInviteListView.as_view()),
    path("projects/<uuid:project_id>/invites/<uuid:invite_id>", views.SentInviteView.as_view()),
    path("invites", views.ReceivedInviteListView.as_view()),
    path("invites/<slug:token>", views.InvitePreviewView.as_view()),
    path("invites/<slug:token>/accept", views.AcceptInviteView.as_view()),
    path("invites/<slug:token>/decline", views.DeclineInviteView.as_view()),
]
