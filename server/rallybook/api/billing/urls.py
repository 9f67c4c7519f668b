from django.urls import path

from rallybook.api.billing.views import MembershipView, ReceiptView

urlpatterns = [
    path("membership", MembershipView.as_view()),
    path("membership/receipt", ReceiptView.as_view()),
]
