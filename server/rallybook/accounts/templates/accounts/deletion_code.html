{% extends "accounts/code_mail_base.html" %}
{% block heading %}Your code to delete your account{% endblock %}
{% block instructions %}Type it into the deletion page within {{ lifetime_minutes }} minutes. Your account is then deleted for good. Don't share this code with anyone.{% endblock %}
